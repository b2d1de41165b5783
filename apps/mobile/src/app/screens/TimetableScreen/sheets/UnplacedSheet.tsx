import { inspect, type Unplaced, type View } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { SearchList } from '../../../components/SearchList';
import { Sheet } from '../../../components/Sheet';
import { findById } from '../../../records/findById';
import { useSchoolData } from '../../../stores';
import type { Workspace } from '../useWorkspace';
import { courseRow } from './courseRow';
import { Remark } from './Remark';

/** A longer list gets a search field. */
const SHORT_LIST = 8;

type Entry = Unplaced & { id: string; isInView: boolean };

/** The school's unplaced lessons, those of the week on screen first. Choosing one lights up where it can go. */
export const UnplacedSheet = ({ workspace }: { workspace: Workspace }): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { version, viewing, week, words, open, pickUnplaced } = workspace;
  const isLocked = version.status === 'locked';
  const entries = useMemo(() => {
    const own = new Set(week?.unplaced);
    const others = inspect(data, version.lessons).unplaced.filter((entry) => !own.has(entry));
    return [...own, ...others]
      .filter(({ missing }) => missing > 0)
      .map((entry): Entry => ({ ...entry, hours: entry.missing, id: entry.requirementId, isInView: own.has(entry) }));
  }, [data, version.lessons, week]);
  const textOf = useCallback(
    (entry: Entry) => {
      const { title, detail } = courseRow(t, words, data, entry);
      return `${title} ${detail}`;
    },
    [t, words, data],
  );

  const viewFor = ({ id, isInView }: Entry): View => {
    const { classId, teacherId } = findById(data.requirements, id)!;
    if (isInView && viewing.view) return viewing.view;
    return classId ? { type: 'class', id: classId } : { type: 'teacher', id: teacherId };
  };
  const row = (entry: Entry): ReactElement => (
    <ListRow
      key={entry.id}
      {...courseRow(t, words, data, entry)}
      onPress={isLocked ? undefined : () => pickUnplaced(entry.id, viewFor(entry))}
    />
  );
  const isShort = entries.length <= SHORT_LIST;
  return (
    <Sheet title={t('report.unplaced')} layout={isShort ? 'rows' : 'tall'} onClose={() => open(null)}>
      <Remark>{isLocked ? words.notApplied('locked') : t('timetable.chooseUnplaced')}</Remark>
      {isShort ? entries.map(row) : <SearchList items={entries} textOf={textOf} renderRow={row} />}
    </Sheet>
  );
};

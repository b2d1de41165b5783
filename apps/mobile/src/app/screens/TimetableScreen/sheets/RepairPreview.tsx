import { inspect, type Repair } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { useSchoolData } from '../../../stores';
import type { Workspace } from '../useWorkspace';
import { Remark } from './Remark';

/** What a repair would do, and how the timetable would stand after it. */
export const RepairPreview = ({ workspace, repair }: { workspace: Workspace; repair: Repair }): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { version, words } = workspace;
  const { score, placed, required, classGaps } = inspect(data, repair.lessons);
  const remaining = [
    placed < required && t('timetable.unplaced', { count: required - placed }),
    classGaps.length > 0 && t('timetable.gaps', { count: classGaps.length }),
  ].filter(Boolean);
  const scores = { before: inspect(data, version.lessons).score, after: score };
  const header = (
    <>
      {remaining.length === 0 ? (
        <Banner tone="accent" icon="check" message={t('timetable.repairsAll', scores)} />
      ) : (
        <Banner tone="warning" message={t('timetable.repairsSome', { ...scores, remaining: remaining.join(', ') })} />
      )}
      <Remark>{words.repair(repair)}</Remark>
    </>
  );
  return (
    <FlatList
      data={repair.moves}
      ListHeaderComponent={header}
      keyExtractor={(_, place) => String(place)}
      windowSize={3}
      renderItem={({ item }) => (
        <ListRow title={words.move(item).text} tone={item.kind === 'remove' ? 'danger' : undefined} />
      )}
    />
  );
};

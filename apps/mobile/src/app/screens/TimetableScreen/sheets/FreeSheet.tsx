import { type Cell, freeAt, type HolderType } from '@school-timetable/timetable';
import type { Finding } from '@school-timetable/wording';
import type { ReactElement } from 'react';

import { type FindingGroup, FindingList, findingsOf } from '../../../components/FindingList';
import { detailLine } from '../../../records/detailLine';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';

/** Who and which rooms are free in a period. Cover is best found among those who are in school that day anyway. */
export const FreeSheet = ({ cell }: { cell: Cell }): ReactElement => {
  const { t } = useTranslation();
  const { jump } = useEditor();
  const data = useData();
  const words = useWords();
  const { teachers, rooms, classes } = freeAt(data, useLessons(), cell);

  const named = (type: HolderType, id: string, cause?: string): Finding => ({
    text: words.name({ type, id }),
    cause,
    leadsTo: { to: 'timetable', view: { type, id }, cell },
  });
  const teachersWho = (areIn: boolean): FindingGroup['findings'] =>
    findingsOf(
      teachers.filter(({ hoursThatDay }) => hoursThatDay > 0 === areIn),
      ({ id, hoursThatDay: count, isAtLimit }) =>
        named(
          'teacher',
          id,
          detailLine(areIn && t('wholeSchool.hoursThatDay', { count }), isAtLimit && t('wholeSchool.atLimit')),
        ),
    );
  const group = (title: string, findings: FindingGroup['findings'], shownAtFirst = 3): FindingGroup => ({
    title,
    findings,
    shownAtFirst,
    tone: 'plain',
    isList: true,
  });
  const groups = [
    group(t('wholeSchool.inSchool'), teachersWho(true), 5),
    group(t('wholeSchool.notInSchool'), teachersWho(false)),
    ...(data.rooms.length > 0
      ? [
          group(
            t('wholeSchool.freeRooms'),
            findingsOf(rooms, (id) => named('room', id)),
          ),
        ]
      : []),
    group(
      t('wholeSchool.freeClasses'),
      findingsOf(classes, (id) => named('class', id)),
      0,
    ),
  ];
  return (
    <EditorSheet title={words.cell(cell)} layout="tall">
      <FindingList groups={groups} onFollow={(place) => place.to === 'timetable' && jump(place.view, cell)} />
    </EditorSheet>
  );
};

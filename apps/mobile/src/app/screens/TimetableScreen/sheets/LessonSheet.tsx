import { type Cell, periodTimes, type ShownLesson, type View } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View as Box } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { subjectNameOf } from '../../../components/WeekGrid';
import { detailLine } from '../../../records/detailLine';
import { useSchoolData } from '../../../stores';
import { MARGIN } from '../../../styles/metrics';
import { lessonsAt } from '../cells';
import type { Workspace } from '../useWorkspace';

const LessonDetails = ({ workspace, shown }: { workspace: Workspace; shown: ShownLesson }): ReactElement => {
  const { t } = useTranslation();
  const { school } = useSchoolData();
  const { version, viewing, words, jump, pickUp, remove } = workspace;
  const { index, lesson, subject, schoolClass, teacher, room, isCommon, isRoomTooSmall, conflicts } = shown;
  const { start, end } = periodTimes(school, lesson.period);
  const facts = [`${start}–${end}`, isCommon && t('lesson.common'), lesson.manual && t('lesson.byHand')];

  const holder = (type: View['type'], record: { id: string; name: string } | null): ReactElement | null => {
    if (!record || type === viewing.type) return null;
    const note = { text: words.requirement(lesson.requirementId), cell: lesson };
    return (
      <ListRow
        icon={type}
        title={record.name}
        remark={type === 'room' && isRoomTooSmall ? { text: t('timetable.roomTooSmall'), tone: 'warning' } : undefined}
        value={t('timetable.showWeek')}
        leadsOn
        onPress={() => jump({ type, id: record.id }, note)}
      />
    );
  };
  return (
    <>
      <ListRow color={subject?.color} title={subjectNameOf(t, shown)} detail={detailLine(...facts)} />
      {conflicts.map((conflict, place) => (
        <Banner key={place} tone="danger" message={words.conflict(conflict).text} />
      ))}
      {holder('class', schoolClass)}
      {holder('teacher', teacher)}
      {holder('room', room)}
      {version.status !== 'locked' && (
        <Box style={styles.actions}>
          <ActionButton
            tone="danger"
            label={t('timetable.remove')}
            onPress={() => remove(index)}
            style={styles.action}
          />
          <ActionButton kind="main" label={t('timetable.move')} onPress={() => pickUp(index)} style={styles.action} />
        </Box>
      )}
    </>
  );
};

export const LessonSheet = ({ workspace, cell }: { workspace: Workspace; cell: Cell }): ReactElement => {
  const { week, words, open } = workspace;
  return (
    <Sheet title={words.cell(cell)} layout="rows" onClose={() => open(null)}>
      {week &&
        lessonsAt(week, cell).map((shown) => <LessonDetails key={shown.index} workspace={workspace} shown={shown} />)}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10, paddingHorizontal: MARGIN, paddingVertical: 12 },
  action: { flex: 1 },
});

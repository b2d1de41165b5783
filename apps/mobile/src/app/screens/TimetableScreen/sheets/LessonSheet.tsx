import {
  type Cell,
  type HolderType,
  periodTimes,
  type ShownBlock,
  type View,
  weekView,
} from '@school-timetable/timetable';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View as Box } from 'react-native';

import { blocksAt } from '../../../../usecases/editor/createEditor';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ListRow, type Remark } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { subjectNameOf, traitsOf } from '../../../components/WeekGrid';
import { detailLine } from '../../../records/detailLine';
import { MARGIN } from '../../../styles/metrics';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useEditorState, useIsLocked, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { UnpinAll } from './UnpinAll';

type Named = { id: string; name: string };
type Props = { block: ShownBlock; view: View };

/** Each course that runs in the block, with the weeks that it is in. */
const Courses = ({ block, view }: Props): ReactElement => {
  const { t } = useTranslation();
  const { jump } = useEditor();
  const { school } = useData();
  const words = useWords();
  const isWholeSchool = useEditorState((state) => state.isWholeSchool);
  const { day, period, length, allParts } = block;
  const times = `${periodTimes(school, period, day).start}–${periodTimes(school, period + length - 1, day).end}`;
  const facts = detailLine(times, ...traitsOf(t, block).map(({ text }) => text));

  const holder = (type: HolderType, { id, name }: Named, remark?: Remark): ReactElement | false =>
    (id !== view.id || isWholeSchool) && (
      <ListRow
        key={id}
        icon={type}
        title={name}
        remark={remark}
        value={t('timetable.showWeek')}
        leadsOn
        onPress={() => jump({ type, id }, { day, period }, words.block(allParts[0]!.lesson.requirementId, length))}
      />
    );
  const classes = [...new Set(allParts.flatMap((part) => (part.isCommon ? [] : part.classes)))];
  const classRows = classes.map((schoolClass) => holder('class', schoolClass));
  // Courses that run together hold their classes jointly, so those come after them all.
  const isAlone = allParts.length === 1;
  const tooSmall: Remark = { text: t('timetable.roomTooSmall'), tone: 'warning' };

  return (
    <>
      {allParts.map((part, place) => (
        <Fragment key={part.index}>
          <ListRow
            color={part.subject?.color}
            title={detailLine(subjectNameOf(t, part), part.group)}
            detail={place === 0 ? facts : undefined}
          />
          {isAlone && classRows}
          {part.teachers.map((teacher) => holder('teacher', teacher))}
          {part.room && holder('room', part.room, part.isRoomTooSmall ? tooSmall : undefined)}
        </Fragment>
      ))}
      {!isAlone && classRows.some(Boolean) && (
        <>
          <SectionTitle>{t('compare.classes')}</SectionTitle>
          {classRows}
        </>
      )}
    </>
  );
};

const Actions = ({ block: { index, isFixed, isPinned, conflicts } }: Pick<Props, 'block'>): ReactElement => {
  const { t } = useTranslation();
  const { pickUp, remove, pin } = useEditor();
  return (
    <Box style={styles.actions}>
      <ActionButton tone="danger" label={t('timetable.remove')} onPress={() => remove(index)} style={styles.action} />
      {(isPinned || (!isFixed && conflicts.length === 0)) && (
        <ActionButton
          icon="pin"
          label={t(isPinned ? 'timetable.unpin' : 'timetable.pin')}
          onPress={() => pin(index, !isPinned)}
          style={styles.action}
        />
      )}
      <ActionButton kind="main" label={t('timetable.move')} onPress={() => pickUp(index)} style={styles.action} />
    </Box>
  );
};

export const LessonSheet = ({ view, cell }: { view: View; cell: Cell }): ReactElement => {
  const { t } = useTranslation();
  const { open } = useEditor();
  const words = useWords();
  const isLocked = useIsLocked();
  const blocks = blocksAt(weekView(useData(), useLessons(), view).blocks, cell);
  const [only] = blocks.length === 1 && !isLocked ? blocks : [];
  const footer = only && (
    <>
      <Actions block={only} />
      {only.isPinned && <UnpinAll />}
    </>
  );
  return (
    <EditorSheet title={words.cell(cell)} footer={footer}>
      {blocks.map((block) => (
        <Fragment key={block.index}>
          <Courses block={block} view={view} />
          {block.conflicts.map((conflict, place) => (
            <Banner key={place} tone="danger" message={words.conflict(conflict).text} />
          ))}
          {!isLocked && !only && (
            <Box style={styles.amongRows}>
              <Actions block={block} />
            </Box>
          )}
        </Fragment>
      ))}
      <ListRow icon="search" title={t('wholeSchool.freeThen')} leadsOn onPress={() => open({ name: 'free', cell })} />
    </EditorSheet>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
  amongRows: { paddingHorizontal: MARGIN, paddingVertical: 12 },
});

import { daysInOrder, LIST_OF, type View } from '@school-timetable/timetable';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { useShallow } from 'zustand/shallow';

import type { EditorState } from '../../../usecases/editor/editorState';
import { Coverable } from '../../components/Coverable';
import { isSecondTap } from '../../components/doubleTap';
import { NothingYet } from '../../components/NothingYet';
import { SchoolGrid } from '../../components/SchoolGrid';
import { type WeekContent, weekContentOf, WeekGrid } from '../../components/WeekGrid';
import { useIsWide } from '../../styles/useIsWide';
import { useTranslation } from '../../translations/useTranslation';
import { useData, useEditor, useEditorState, useIsLocked, useLessons } from './editorContext';
import { marksOf } from './marksOf';
import { useShownDay } from './useShownDay';
import { useTroubles } from './useTroubles';

/** Room for a subject on two lines, over a teacher and a room. */
const ROW_WITH_ROOM = 52;

/** Gives a function that picks what a week shows. That stands still while the whole school covers it. */
const createWeekSelector = () => {
  let shown: EditorState;
  return (state: EditorState) => {
    if (!shown || (state.view && !state.isWholeSchool)) shown = state;
    const { data, version, view, hand, chosen } = shown;
    return { data, lessons: version.lessons, isLocked: version.status === 'locked', view: view!, hand, chosen };
  };
};

const OneWeek = (): ReactElement => {
  const { t } = useTranslation();
  const { press, lift, aim, drop } = useEditor();
  const [selectWeek] = useState(createWeekSelector);
  const { data, lessons, isLocked, view, hand, chosen } = useEditorState(useShallow(selectWeek));
  const teacherAs = useIsWide() ? 'name' : 'shortCode';
  const { blocks, lookOf } = useMemo(
    () => weekContentOf(t, { data, lessons }, view, teacherAs),
    [t, data, lessons, view, teacherAs],
  );
  return (
    <WeekGrid
      week={data.school}
      blocks={blocks}
      lookOf={lookOf}
      marks={marksOf(t, blocks, hand, chosen)}
      leastRowHeight={data.rooms.length > 0 ? ROW_WITH_ROOM : undefined}
      revealed={chosen}
      onPressCell={(...cell) => isSecondTap() || press(...cell)}
      onLift={isLocked ? undefined : lift}
      onAim={aim}
      onDrop={drop}
    />
  );
};

const rememberedById = (contentOf: (id: string) => WeekContent): typeof contentOf => {
  const known = new Map<string, WeekContent>();
  return (id) => known.get(id) ?? known.set(id, contentOf(id)).get(id)!;
};

const WholeSchool = ({ view: { type, id } }: { view: View }): ReactElement => {
  const { t } = useTranslation();
  const { press, lift, aim, drop, jump, open } = useEditor();
  const data = useData();
  const lessons = useLessons();
  const hand = useEditorState((state) => state.hand);
  const chosen = useEditorState((state) => state.chosen);
  const isLocked = useIsLocked();
  const askedPeriod = useEditorState(({ sheet }) => (sheet?.name === 'free' ? sheet.cell : null));
  const troubleOf = useTroubles();
  const day = useShownDay();
  const days = useMemo(() => (day === null ? daysInOrder(data.school) : [day]), [day, data.school]);
  const contentOf = useMemo(
    () => rememberedById((row) => weekContentOf(t, { data, lessons }, { type, id: row }, 'shortCode')),
    [t, data, lessons, type],
  );
  return (
    <SchoolGrid
      rowType={type}
      week={data.school}
      days={days}
      rows={data[LIST_OF[type]]}
      contentOf={contentOf}
      troubleOf={troubleOf}
      markedId={id}
      marks={marksOf(t, contentOf(id).blocks, hand, chosen)}
      revealed={chosen}
      askedPeriod={askedPeriod}
      onPressRow={(row) => jump({ type, id: row })}
      onPressPeriod={(cell) => open({ name: 'free', cell })}
      onPressCell={(...cell) => isSecondTap() || press(...cell)}
      onLift={isLocked ? undefined : lift}
      onAim={aim}
      onDrop={drop}
    />
  );
};

export const Grids = (): ReactElement => {
  const { t } = useTranslation();
  const type = useEditorState((state) => state.type);
  const view = useEditorState((state) => state.view);
  const isWholeSchool = useEditorState((state) => state.isWholeSchool);
  if (!view) return <NothingYet icon={type} title={t(`timetable.none.${type}`)} hint={t('timetable.noneHint')} />;
  return (
    <Box style={styles.fill}>
      <Coverable isCovered={isWholeSchool}>
        <OneWeek />
      </Coverable>
      {isWholeSchool && <WholeSchool view={view} />}
    </Box>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

import type { Cell, HolderType, ShownCell, Verdict, WeekView } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CellLook, screenLookOf, WeekGrid } from '../../components/WeekGrid';
import { useSchoolData } from '../../stores';
import { isSameCell, shownCellAt } from './cells';
import type { Holding } from './useHand';

/** Room for a subject on two lines, over a teacher and a room. */
const ROW_WITH_ROOM = 52;

/** Only what can take the lesson stays bright. Words and icons say the same as the colours. */
const verdictLook = (t: TFunction, verdict: Verdict, look: CellLook | undefined, cell: ShownCell): CellLook => {
  const lesson = cell.lessons.length > 0 ? look : undefined;
  const describe = (...states: (string | false)[]): string =>
    [...states, lesson?.description].filter(Boolean).join(', ');
  // Another hour of the same course: changing places with it would change nothing.
  if (verdict.kind === 'current') return { ...look, color: undefined, wash: 'muted' };
  if (verdict.kind === 'refused') {
    const description = describe(t('timetable.blocked'));
    const { color, title, detail, note } = lesson ?? {};
    return { color, title, detail, note, isBlocked: true, description };
  }
  const { gapsOpened, gapsClosed } = verdict.edit.effect;
  const leavesGap = gapsOpened > gapsClosed && t('timetable.leavesGap');
  const state = t(verdict.kind === 'swap' ? 'timetable.swap' : 'timetable.free');
  const description = describe(state, leavesGap);
  if (verdict.kind === 'swap') return { color: lesson?.color, title: lesson?.title, icon: 'swap', description };
  return leavesGap
    ? { wash: 'warning', title: state, note: leavesGap, description }
    : { wash: 'accent', outline: 'focus', icon: 'check', title: state, description };
};

type Props = {
  week: WeekView;
  type: HolderType;
  holding: Holding | null;
  /** The cell that the sentence under the grid speaks of. */
  chosen: Cell | null;
  onPress: (cell: Cell) => void;
  onLongPress: (cell: Cell) => void;
};

const Grid = ({ week, type, holding, chosen, onPress, onLongPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { school } = useSchoolData();
  const lookOf = (cell: Cell): CellLook | undefined => {
    const shown = shownCellAt(week, cell)!;
    const plain = screenLookOf(t, shown, type);
    const verdict = holding?.verdicts.find((each) => isSameCell(each.cell, cell));
    const isHeld = shown.lessons.some(({ index }) => index === holding?.index);
    const look = verdict && !(isHeld && verdict.kind === 'current') ? verdictLook(t, verdict, plain, shown) : plain;
    const isChosen = holding ? isHeld || isSameCell(cell, holding.refused?.cell) : isSameCell(cell, chosen);
    // An empty slot keeps its red outline.
    return isChosen && (holding || !shown.isEmptySlot)
      ? { ...look, outline: 'chosen', isHoldable: plain?.isHoldable }
      : look;
  };
  const hasRooms = week.days.some((day) => day.some(({ lessons }) => lessons.some(({ room }) => room)));
  return (
    <WeekGrid
      week={school}
      lookOf={lookOf}
      leastRowHeight={hasRooms ? ROW_WITH_ROOM : undefined}
      revealed={chosen}
      onPressCell={onPress}
      onLongPressCell={onLongPress}
    />
  );
};

export const LessonGrid = memo(Grid);

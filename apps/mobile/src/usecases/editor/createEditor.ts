import {
  applyEdit,
  applyRepair,
  type Cell,
  type Edit,
  type EditOutcome,
  EMPTY_HISTORY,
  findChains,
  type History,
  type HolderType,
  LIST_OF,
  type Move,
  pinningOf,
  recordStep,
  redo,
  removalOf,
  type SchoolData,
  type ShownBlock,
  type TimetableVersion,
  undo,
  unpinningOfAll,
  type View,
  weekView,
} from '@school-timetable/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Pacer } from '../../repositories/pacer';
import type { DataServices } from '../createDataServices';
import { runInSlices } from '../runInSlices';
import { versionDataOf } from '../views/versionData';
import { afterCourseChanges } from './afterCourseChanges';
import { createSaving } from './createSaving';
import type { EditorState, Note, OpenSheet } from './editorState';
import { goalOf, type Hand, handWithPlaced, handWithUnplaced, isSameCell, type Unplaced, verdictOn } from './hand';
import { placeOfMoves, viewShowing } from './whereToLook';

/** All that the user can do to one version on the timetable screen. No action ever changes its identity. */
export type Editor = {
  store: StoreApi<EditorState>;
  /** Keeps up with the school and the stored version, until the function that it gives is called. */
  follow: () => () => void;

  /** Without an id, it returns to the record of that type that was last shown. */
  show: (view: { type: HolderType; id?: string }) => void;
  showWholeSchool: (isWholeSchool: boolean) => void;
  showDay: (day: number) => void;
  /** Shows a week, and says something of it or of one of its cells. */
  jump: (view: View, cell?: Cell | null, text?: string) => void;
  open: (sheet: OpenSheet | null) => void;

  /** In the whole school, `id` says whose row the cell is in. */
  press: (cell: Cell, id?: string) => void;
  lift: (cell: Cell, id?: string) => void;
  aim: (cell: Cell | null) => void;
  /** Puts the lesson in hand down, to start in a cell, or lets go of it. */
  drop: (cell: Cell | null) => void;
  pickUp: (index: number) => void;
  pickUnplaced: (lesson: Unplaced) => void;

  apply: (edit: Edit) => void;
  remove: (index: number) => void;
  pin: (index: number, isPinned: boolean) => void;
  unpinAll: () => void;
  applyProposal: (kind: 'repair' | 'improve', proposal: { moves: Move[] }) => void;
  undo: () => void;
  redo: () => void;
  retry: () => void;
};

type Dependencies = Pick<DataServices, 'state' | 'versions'> & {
  pacer: Pacer;
  /** By version id. They outlive an editor, so that undo still works after a look at something else. */
  histories: Map<string, History>;
};

export const blocksAt = (blocks: readonly ShownBlock[], { day, period }: Cell): ShownBlock[] =>
  blocks.filter((block) => block.day === day && period >= block.period && period < block.period + block.length);

const AT_REST = { hand: null, aimed: null, sheet: null, note: null, chosen: null };

export const createEditor = (dependencies: Dependencies, first: TimetableVersion): Editor => {
  const { state: app, versions, pacer, histories } = dependencies;
  const lastShown: Partial<Record<HolderType, string>> = {};
  const viewIn = (data: SchoolData, type: HolderType): View | null => {
    const records = data[LIST_OF[type]];
    const record = records.find(({ id }) => id === lastShown[type]) ?? records[0];
    return record ? { type, id: record.id } : null;
  };
  const historyOf = (version: TimetableVersion): History => {
    const { requirement: requirements, teacher: teachers } = app.getState().open!.records;
    const history = afterCourseChanges(histories.get(first.id) ?? EMPTY_HISTORY, version, { requirements, teachers });
    histories.set(first.id, history);
    return history;
  };

  const store = createStore<EditorState>(() => {
    const { data } = versionDataOf(first, app.getState().open!.data);
    const place = { type: 'class' as const, view: viewIn(data, 'class'), isWholeSchool: false, day: null };
    return { version: first, data, history: historyOf(first), failure: null, ...place, ...AT_REST };
  });
  const { getState: get, setState: set } = store;
  const weekOf = (view: View) => weekView(get().data, get().version.lessons, view);

  const saving = createSaving({ saveEdits: versions.saveEdits, pacer, onSettled: (failure) => catchUp({ failure }) });
  const catchUp = (also?: Partial<EditorState>): void => {
    const { open } = app.getState();
    const version = saving.unsaved() ?? open?.versions.find(({ id }) => id === first.id);
    if (!open || !version) return;
    const { data } = versionDataOf(version, open.data);
    const was = get();
    const isSame =
      data === was.data && version.lessons === was.version.lessons && version.status === was.version.status;
    // What was said or offered may no longer be true.
    const afresh = isSame ? null : { hand: null, note: null, view: viewIn(data, was.type) };
    set({ version, data, history: historyOf(version), ...afresh, ...also });
  };

  /** The state that shows a week and one of its cells, with nothing open or in hand. */
  const lookingAt = (view: View | null, cell: Cell | null = null): Partial<EditorState> => {
    if (view) lastShown[view.type] = view.id;
    const present = get().view;
    const isPresent = !view || (view.type === present?.type && view.id === present.id);
    return { ...AT_REST, ...(!isPresent && { type: view.type, view }), ...(cell && { chosen: cell, day: cell.day }) };
  };
  const viewOfRow = (id: string | undefined): View | null => (id ? { type: get().type, id } : get().view);
  const refuse = (refusal: 'locked' | 'outdated'): void => set({ ...AT_REST, note: { kind: 'notApplied', refusal } });
  const isLocked = (): boolean => get().version.status === 'locked';

  const hold = (held: Hand | null): void => {
    const goal = held && goalOf(held);
    const hand = held && { ...held, chains: goal && ('seeking' as const) };
    set({ hand, aimed: null, sheet: null, note: null });
    if (!hand || !goal) return;
    const isWanted = (): boolean => get().hand === hand;
    void pacer.afterPaint().then(async () => {
      const chains = await runInSlices(findChains(get().data, get().version.lessons, goal), pacer, isWanted);
      if (chains && isWanted()) set({ hand: { ...hand, chains } });
    });
  };
  const pickUp = (index: number): void => {
    const { data, version, view } = get();
    if (isLocked()) refuse('locked');
    else if (view) hold(handWithPlaced(data, version.lessons, index, view));
  };

  const change = (version: TimetableVersion, history: History, shown: Partial<EditorState>): void => {
    histories.set(first.id, history);
    saving.save(get().data, get().version, version);
    set({ ...shown, version, history, failure: null });
  };
  const take = (outcome: EditOutcome<TimetableVersion>, note: Note, cell: Cell | null = null): void => {
    if (outcome.refusal !== null) return refuse(outcome.refusal);
    const history = recordStep(get().history, get().version, outcome.version);
    change(outcome.version, history, { ...lookingAt(null, cell), note });
  };
  const apply = (edit: Edit): void => {
    const { data, version, view, hand } = get();
    const place = placeOfMoves(data, edit.moves, view);
    take(applyEdit(data, version, edit), { kind: 'edit', edit }, place.view === view ? place.cell : null);
    // The next lesson of the same course stays in hand.
    const next = hand && !hand.from && get().version !== version && handWithUnplaced(data, get().version.lessons, hand);
    if (next) hold(next);
  };
  const travel = (kind: 'undo' | 'redo'): void => {
    const { data, history, version, view } = get();
    const step = (kind === 'undo' ? undo : redo)(history, version);
    if (!step) return;
    const place = placeOfMoves(data, step.moves, view);
    change(step.version, step.history, { ...lookingAt(place.view, place.cell), note: { kind, moves: step.moves } });
  };

  const drop = (cell: Cell | null): void => {
    const { hand } = get();
    if (!hand) return;
    const verdict = verdictOn(hand, cell);
    if (verdict?.kind === 'refused') hold({ ...hand, refused: verdict });
    else if (verdict && 'edit' in verdict) apply(verdict.edit);
    else set(AT_REST);
  };

  return {
    store,
    follow: () => {
      catchUp();
      return app.subscribe(({ open }, before) => open !== before.open && catchUp());
    },

    show: ({ type, id }) => {
      const view = id ? { type, id } : viewIn(get().data, type);
      set({ type, view, ...lookingAt(view) });
    },
    showWholeSchool: (isWholeSchool) => set({ isWholeSchool, sheet: null }),
    showDay: (day) => set({ day }),
    jump: (view, cell = null, text) => {
      set({ ...lookingAt(view, cell), isWholeSchool: false, note: text ? { kind: 'said', text } : null });
      // A lesson outside the week has no cell to tap, so it is put in the user's hand.
      const stranded = weekOf(view).outsideWeek.find((block) => isSameCell(block, cell));
      if (stranded && !isLocked()) pickUp(stranded.index);
    },
    open: (sheet) => set(sheet?.name === 'free' ? { sheet, chosen: null } : { sheet }),

    press: (cell, id) => {
      const view = viewOfRow(id);
      if (!view) return;
      if (get().hand && view.id === get().view?.id) return drop(cell);
      const { blocks, days } = weekOf(view);
      if (blocksAt(blocks, cell).length > 0) return set({ ...lookingAt(view, cell), sheet: { name: 'lesson', cell } });
      if (days.flat().find((each) => isSameCell(each, cell))?.kind !== 'usable') return;
      if (isLocked()) refuse('locked');
      else set({ ...lookingAt(view, cell), sheet: { name: 'fill', cell } });
    },
    lift: (cell, id) => {
      const view = viewOfRow(id);
      // Of lessons that clash, the last is the one that does not count.
      const block = view && blocksAt(weekOf(view).blocks, cell).pop();
      if (!block) return;
      set(lookingAt(view));
      pickUp(block.index);
    },
    aim: (cell) => {
      const aimed = verdictOn(get().hand, cell);
      if (aimed !== get().aimed) set({ aimed });
    },
    drop,
    pickUp,
    pickUnplaced: (lesson) => {
      const { data, version, view } = get();
      set(lookingAt(viewShowing(data, lesson, view)));
      hold(handWithUnplaced(data, version.lessons, lesson));
    },

    apply,
    remove: (index) => apply(removalOf(get().data, get().version.lessons, index)),
    pin: (index, isPinned) => apply(pinningOf(get().data, get().version.lessons, index, isPinned)),
    unpinAll: () => apply(unpinningOfAll(get().data, get().version.lessons)),
    applyProposal: (kind, proposal) =>
      take(applyRepair(get().data, get().version, proposal), { kind, moves: proposal.moves }),
    undo: () => travel('undo'),
    redo: () => travel('redo'),
    retry: () => change(get().version, get().history, {}),
  };
};

// Whatever editing offers, held against the independent checker and against brute force.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIST_OF, usableCells } from '../entities';
import { DISCOMFORT_NAMES, inspect } from '../rules';
import {
  arriveLegally,
  blocksInEachRoom,
  brokenRules,
  damagedTimetables,
  judge,
  listClassGaps,
  outdatedTimetables,
  perfectTimetables,
} from '../testing';
import { finish } from '../work';
import { findChains } from './chains';
import { effectBetween } from './effect';
import { fillList, verdictsForUnplaced } from './fill';
import { removalOf } from './inPlace';
import { applyMoves, movesByBlock } from './moves';
import { verdictsFor } from './verdicts';
import { applyEdit } from './versionEdits';
import { waitingIn } from './waiting';
import { blockAt, weekView } from './weekView';

const SLOW = { timeout: 120_000 };
const anyChoice = fc.noBias(fc.nat());
const pickBy = (choice) => (items) => items[choice % items.length];
const isAt = (cell) => (lesson) => lesson.day === cell.day && lesson.period === cell.period;
const arrivalsOf = ({ moves }) => moves.flatMap(({ to }) => to ?? []);
const placesOf = (data, lessons, index) => blockAt(data, lessons, index).parts.map((part) => part.index);

/**
 * The checker knows a lesson by its course as it is now, lets no edit touch a week that is over its limit, and holds
 * lessons in closed or shared periods against the limits too.
 */
const canBeChecked = (data, lessons) => {
  const hasLimits = data.teachers.some(({ maxDays, maxDailyHours }) => maxDays || maxDailyHours);
  const murky = [
    'requirement',
    'class',
    'teacher',
    'surplus',
    'daysMaximum',
    ...(hasLimits ? ['cell', 'unavailable', 'teacher twice'] : []),
  ];
  return brokenRules(data, lessons).every(({ rule }) => !murky.includes(rule));
};

const expectSound = (data, lessons, edit) => {
  const { refusal, version } = applyEdit(data, { status: 'edited', lessons }, edit);
  expect(refusal).toBeNull();
  const {
    sameSubjectThatDay: _,
    pinsMoved: __,
    roomTooSmall: ___,
    ...counts
  } = effectBetween(data, lessons, version.lessons);
  expect(edit.effect).toMatchObject(counts);
  if (!canBeChecked(data, lessons)) return;
  expect(arriveLegally(data, lessons, version.lessons, arrivalsOf(edit))).toBe(true);
  if (inspect(data, lessons).conflicts.length > 0) return;
  const [before, after] = [judge(data, lessons), judge(data, version.lessons)];
  for (const name of ['discomfort', ...DISCOMFORT_NAMES]) expect(edit.effect[name]).toBe(after[name] - before[name]);
  expect(edit.effect.gapsOpened - edit.effect.gapsClosed).toBe(after.classGaps - before.classGaps);
};

/** Whether a block of the course can join `lessons` at the cell, in some rooms. */
const fits = (data, lessons, { requirementId, length }, cell, roomId?) =>
  blocksInEachRoom(data, requirementId, cell, length).some(
    (block) =>
      (roomId === undefined || block.some((lesson) => lesson.roomId === roomId)) &&
      arriveLegally(data, lessons, [...lessons, ...block], block),
  );

const viewsOf = (data, pick) =>
  ['class', 'teacher', 'room'].flatMap((type) =>
    data[LIST_OF[type]].length ? { type, id: pick(data[LIST_OF[type]]).id } : [],
  );

test('every move, swap, removal and fill that is offered is legal, with the effect stated', SLOW, () => {
  const seen = { current: 0, free: 0, swap: 0, refused: 0, fill: 0 };
  fc.assert(
    fc.property(fc.oneof(damagedTimetables(), perfectTimetables()), anyChoice, ({ data, lessons }, choice) => {
      fc.pre(lessons.length > 0 && lessons.length < 60);
      const pick = pickBy(choice);
      const index = choice % lessons.length;
      expectSound(data, lessons, removalOf(data, lessons, index));
      for (const { kind, cell, edit } of verdictsFor(data, lessons, index, pick(viewsOf(data, pick)))) {
        seen[kind]++;
        if (!edit) continue;
        expect(edit.moves[0].to).toMatchObject({ ...cell, manual: true });
        expectSound(data, lessons, edit);
      }
      for (const view of viewsOf(data, pick)) {
        for (const { edit } of fillList(data, lessons, view, pick(usableCells(data.school))).options) {
          expectSound(data, lessons, edit);
          seen.fill++;
        }
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
});

test('no move is refused that is legal, and no exchange of two blocks of one length', SLOW, () => {
  let exchanges = 0;
  fc.assert(
    fc.property(perfectTimetables(), anyChoice, ({ data, lessons }, choice) => {
      fc.pre(lessons.length > 0 && lessons.length < 40);
      const index = choice % lessons.length;
      const moved = lessons[index];
      fc.pre(!blockAt(data, lessons, index).isFixed);
      const without = (...indexes) =>
        lessons.filter((_, i) => !indexes.some((each) => placesOf(data, lessons, each).includes(i)));
      const verdicts = verdictsFor(data, lessons, index, pickBy(choice)(viewsOf(data, pickBy(choice))));
      for (const { cell } of verdicts.filter(({ kind }) => kind === 'refused')) {
        expect(fits(data, without(index), moved, cell)).toBe(false);
        lessons.forEach((other, i) => {
          if (!isAt(cell)(other) || other.length !== moved.length || (moved.length > 1 && cell.day === moved.day))
            return;
          const rest = without(index, i);
          const isLegal =
            !blockAt(data, lessons, i).isFixed &&
            blocksInEachRoom(data, moved.requirementId, cell, moved.length).some(
              (block) =>
                arriveLegally(data, rest, [...rest, ...block], block) && fits(data, [...rest, ...block], other, moved),
            );
          expect(isLegal).toBe(false);
          exchanges++;
        });
      }
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(exchanges).toBeGreaterThan(50);
});

test('the fill list equals the brute-force list, in every view', SLOW, () => {
  const seen = { true: 0, false: 0 };
  fc.assert(
    fc.property(outdatedTimetables(), anyChoice, ({ data, lessons: all }, choice) => {
      fc.pre(all.length < 50);
      const pick = pickBy(choice);
      const { uncounted } = inspect(data, all);
      const lessons = all.filter((_, i) => !uncounted.includes(i) && (placesOf(data, all, i)[0] + choice) % 3 > 0);
      const cell = pick(usableCells(data.school));
      for (const view of viewsOf(data, pick)) {
        const { options, blocked } = fillList(data, lessons, view, cell);
        expect(options.length + blocked.length).toBe(waitingIn(data, lessons, view).length);
        for (const waiting of [...options, ...blocked]) {
          const starts = Array.from({ length: waiting.length }, (_, i) => ({ ...cell, period: cell.period - i }));
          const roomId = view.type === 'room' ? view.id : undefined;
          const isLegal = starts.some((start) => fits(data, lessons, waiting, start, roomId));
          expect(options.includes(waiting)).toBe(isLegal);
          seen[isLegal]++;
        }
      }
      const waiting = waitingIn(data, lessons);
      const { placed, required } = judge(data, lessons);
      const periods = waiting.map(({ requirementIds, length, count }) => requirementIds.length * length * count);
      expect(periods.reduce((sum, each) => sum + each, placed)).toBe(required);
      for (const wanted of waiting.slice(0, 1)) {
        const { kind } = verdictsForUnplaced(data, lessons, wanted).find((verdict) => isAt(cell)(verdict.cell));
        expect(kind === 'free').toBe(fits(data, lessons, wanted, cell));
      }
    }),
    { seed: 1, numRuns: 150 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});

test('every chain is legal, opens no gap, spares the pins and reaches its goal', SLOW, () => {
  const lengths = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  fc.assert(
    fc.property(damagedTimetables(), anyChoice, ({ data, lessons }, choice) => {
      fc.pre(lessons.length > 0 && lessons.length < 80);
      const pick = pickBy(choice);
      const check = (goal, isReached) => {
        for (const chain of finish(findChains(data, lessons, goal))) {
          expectSound(data, lessons, chain);
          expect(chain.effect).toMatchObject({ gapsOpened: 0, pinsMoved: 0 });
          expect(
            new Set(arrivalsOf(chain).flatMap((to) => (to.manual ? `${to.day} ${to.period}` : []))).size,
          ).toBeLessThan(2);
          expect(isReached(applyMoves(lessons, chain.moves), arrivalsOf(chain), chain.effect)).toBe(true);
          lengths[Math.min(8, movesByBlock(data, chain.moves).length)]++;
        }
      };
      const cell = pick(usableCells(data.school));
      check({ kind: 'move', index: choice % lessons.length, cell }, (_, [first]) => isAt(cell)(first));
      const waiting = pick(waitingIn(data, lessons));
      // A lesson in conflict may be placed where it stands, by moving only what it clashes with.
      const isPlaced = (after, [first]) =>
        waiting.requirementIds.includes(first.requirementId) || judge(data, after).placed > judge(data, lessons).placed;
      if (waiting) check({ kind: 'place', ...waiting }, isPlaced);
      const empty = pick(inspect(data, lessons).emptySlots);
      const view = empty && { type: 'class', id: empty.classId };
      if (empty) {
        check({ kind: 'fill', view, cell: empty }, (after, _, effect) => {
          const { isTaken } = weekView(data, after, view).days.flat().find(isAt(empty));
          return isTaken || effect.gapsClosed > 0;
        });
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(Math.min(...lengths.slice(1, 5))).toBeGreaterThan(10);
});

test('on tiny schools, no shorter chain exists than the first one offered', SLOW, () => {
  const MOST_TRIED = 3;
  let longChains = 0;
  fc.assert(
    fc.property(perfectTimetables({ tiny: true }), anyChoice, ({ data, lessons }, choice) => {
      const cells = usableCells(data.school);
      const cell = pickBy(choice)(cells);
      const blocks = [...new Set(lessons.map((_, i) => blockAt(data, lessons, i)))];
      const [first, ...others] = blocks.filter(({ isFixed }) => !isFixed);
      const courseOf = ({ parts }) => parts.map(({ lesson }) => lesson.requirementId).sort()[0];
      fc.pre(first && !blocks.some((block) => courseOf(block) === courseOf(first) && isAt(cell)(block)));

      // Puts the first block in the cell and the other chosen ones anywhere, in every way.
      const canPlace = (placed, [next, ...rest]) =>
        next === undefined
          ? listClassGaps(data, placed).length === 0
          : (next === first ? [cell] : cells)
              .flatMap((each) => blocksInEachRoom(data, courseOf(next), each, next.length))
              .some((to) => arriveLegally(data, placed, [...placed, ...to], to) && canPlace([...placed, ...to], rest));
      const canDoWith = (chosen, rest, more) =>
        more === 0
          ? canPlace(
              lessons.filter((_, i) => !chosen.includes(blockAt(data, lessons, i))),
              chosen,
            )
          : rest.some((block, i) => canDoWith([...chosen, block], rest.slice(i + 1), more - 1));
      const shortest = [1, 2, 3].find((moves) => canDoWith([first], others, moves - 1)) ?? MOST_TRIED + 1;

      const [chain] = finish(findChains(data, lessons, { kind: 'move', index: first.index, cell }));
      expect(Math.min(chain ? movesByBlock(data, chain.moves).length : Infinity, MOST_TRIED + 1)).toBe(shortest);
      if (shortest === MOST_TRIED) longChains++;
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(longChains).toBeGreaterThan(3);
});

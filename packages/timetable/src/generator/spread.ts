import { type Block, createTally, createTrail } from '../state';
import type { Work } from '../work';
import { createEjection } from './placing/ejection';
import type { Run } from './run';

const BIAS = 350;
const LONGEST = 300;
const PATIENCE = 3000;

export function* spread(run: Run, most: number): Work<void> {
  const { state, random } = run;
  const { blocks } = state;
  const { dayOf } = state.school.slots;
  const tally = yield* createTally(state, { weights: (name) => (name === 'bunching' ? 1 : 0), waiting: 0, waitingFixed: 0, smallRoom: 0 });
  const trail = createTrail(tally);
  const waiting: Block[] = [];
  const bias = (block: Block, start: number): number => {
    let price = 0;
    const day = dayOf[start]!;
    for (const { lessons, lessonsCost } of tally.topics[block.kind.bundle.number]!) {
      const there = state.grid[block.held[0]!.slotRow + start];
      price += lessonsCost[lessons[day]! + 1]! - lessonsCost[lessons[day]!]!;
    }
    return BIAS * price;
  };
  const ejection = createEjection({ ...state, put: trail.put, lift: trail.lift }, waiting, run.evictions, random, bias);
  const isBunched = (block: Block): boolean =>
    tally.topics[block.kind.bundle.number]!.some(({ lessons, lessonsCost }) => {
      const had = lessons[dayOf[block.start]!]!;
      const gain = lessonsCost[had]! - lessonsCost[had - 1]!;
      return lessons.some((has, day) => block.kind.starts[day] !== 0 && lessonsCost[has + 1]! - lessonsCost[has]! < gain);
    });
  const c0 = tally.cost;
  let steps = 0;
  for (let i = 0, quiet = 0, lastGain = 0; steps < most && quiet < blocks.length; i = (i + 1) % blocks.length, quiet++) {
    const block = blocks[i]!;
    if (block.isPinned || !isBunched(block)) continue;
    quiet = 0;
    const before = tally.cost;
    trail.forget();
    trail.lift(block);
    waiting.push(block);
    for (let n = 0; n < LONGEST && waiting.length > 0; n++, steps++) ejection.run(1);
    if (waiting.length > 0 || ejection.stranded.length > 0 || tally.cost > before) trail.undoTo(0);
    if (tally.cost < before) lastGain = steps;
    waiting.length = ejection.stranded.length = 0;
    yield;
  }
  if ((globalThis as any).process.env.V) console.log('spread', c0, tally.cost, steps);
}

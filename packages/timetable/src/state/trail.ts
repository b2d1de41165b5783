import { type Holder, NONE } from '../compile';
import type { Block, Mover } from './state';

/** A mover that can take its moves back. A trial change is a mark, some moves, and then an undo or a `forget`. */
export type Trail = Mover & {
  mark: () => number;
  undoTo: (mark: number) => void;
  /** Keeps all moves so far, and voids every mark. */
  forget: () => void;
};

export const createTrail = ({ put, lift }: Mover): Trail => {
  const blocks: Block[] = [];
  const starts: number[] = [];
  const holders: Holder[][] = [];
  let length = 0;

  const note = (block: Block): void => {
    blocks[length] = block;
    starts[length] = block.start;
    holders[length++] = block.held;
  };

  return {
    put: (block, start, held) => {
      note(block);
      put(block, start, held);
    },
    lift: (block) => {
      note(block);
      lift(block);
    },
    mark: () => length,
    undoTo: (mark) => {
      while (length > mark) {
        const start = starts[--length]!;
        if (start === NONE) lift(blocks[length]!);
        else put(blocks[length]!, start, holders[length]!);
      }
    },
    forget: () => {
      length = 0;
    },
  };
};

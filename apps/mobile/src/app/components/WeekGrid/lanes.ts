import type { Span } from './look';

export type Laned<Block> = { block: Block; lane: number; lanes: number };

/** Gives blocks that overlap a lane each, so that a clash hides none of them. They come back in order of time. */
export const inLanes = <Block extends Span>(blocks: readonly Block[]): Laned<Block>[] => {
  const laned: Laned<Block>[] = [];
  let cluster: Laned<Block>[] = [];
  let ends: number[] = [];
  for (const block of blocks.slice().sort((a, b) => a.day - b.day || a.period - b.period)) {
    if (cluster[0]?.block.day !== block.day || ends.every((end) => end <= block.period)) [cluster, ends] = [[], []];
    const free = ends.findIndex((end) => end <= block.period);
    const placed = { block, lane: free === -1 ? ends.length : free, lanes: 0 };
    ends[placed.lane] = block.period + block.length;
    laned.push(placed);
    cluster.push(placed);
    for (const member of cluster) member.lanes = ends.length;
  }
  return laned;
};

import { shallow } from 'zustand/vanilla/shallow';

/** `previous` when it holds the same things as `next`, so that hooks and the engine's caches see no change. */
export const keepIdentity = <Value>(previous: Value | undefined, next: Value): Value =>
  previous !== undefined && shallow(previous, next) ? previous : next;

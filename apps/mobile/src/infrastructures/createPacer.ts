import { AppState } from 'react-native';

import type { Pacer } from '../repositories/pacer';
import { nextTurn } from './nextTurn';

export const createPacer = (): Pacer => {
  let leftAt: number | null = null;
  let timeAway = 0;
  const waiting: (() => void)[] = [];

  AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= performance.now();
    else if (leftAt !== null) {
      timeAway += performance.now() - leftAt;
      leftAt = null;
      waiting.splice(0).forEach((resume) => resume());
    }
  });

  return {
    nextTurn,
    afterPaint: () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))).then(nextTurn),
    inForeground: () => new Promise((resolve) => (leftAt === null ? resolve() : waiting.push(resolve))),
    foregroundClock: () => (leftAt ?? performance.now()) - timeAway,
  };
};

/** Lets long work share the one thread with the screen. */
export type Pacer = {
  /** Resolves as soon as waiting touches and drawing have had their turn. */
  nextTurn: () => Promise<void>;
  /** Resolves once what has been rendered is on the screen, and what waited for that has had its turn. */
  afterPaint: () => Promise<void>;
  /** Resolves at once, or when the app comes back from the background. */
  inForeground: () => Promise<void>;
  /** Milliseconds that the app has spent in the foreground. */
  foregroundClock: () => number;
};

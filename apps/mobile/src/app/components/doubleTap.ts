/** From the start of one tap to the start of the next. */
const WITHIN_MS = 450;
const WITHIN_POINTS = 32;
/** After this, a press is a deliberate hold, or came with no touch, as from a screen reader. */
const FORGET_MS = 1000;

type Touch = { x: number; y: number; at: number };

let previous: Touch | null = null;
let taps = 0;
let secondUntil = 0;
let lastPress: { tap: number; repeater?: string } | null = null;

/** Call it as each press begins, wherever it lands. */
export const noteTap = (isSecond: boolean): void => {
  taps++;
  secondUntil = isSecond ? Date.now() + FORGET_MS : 0;
};

/** `at` is the event's own time, so that a busy app does not pull two taps apart. */
export const noteFinger = (touch: Touch): void => {
  const last = previous;
  previous = touch;
  noteTap(!!last && touch.at - last.at < WITHIN_MS && Math.hypot(touch.x - last.x, touch.y - last.y) < WITHIN_POINTS);
};

/** Whether the press in hand is the second half of a double tap, and so was not aimed at what is there now. */
export const isSecondTap = (): boolean => Date.now() < secondUntil;

/** Whether a control should act on this press. One that is meant to repeat takes a second tap if it took the first. */
export const takesPress = (repeater?: string): boolean => {
  const isRepeat = repeater !== undefined && lastPress?.tap === taps - 1 && lastPress.repeater === repeater;
  if (isSecondTap() && !isRepeat) return false;
  lastPress = { tap: taps, repeater };
  return true;
};

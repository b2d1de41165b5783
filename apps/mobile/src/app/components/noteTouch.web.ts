import { noteFinger, noteTap } from './doubleTap';

let isMouse = false;

window.addEventListener(
  'pointerdown',
  ({ pointerType, clientX, clientY, timeStamp }) => {
    isMouse = pointerType === 'mouse';
    if (!isMouse) noteFinger({ x: clientX, y: clientY, at: timeStamp });
  },
  true,
);
// The system counts a mouse's clicks, at the speed that its user chose.
window.addEventListener('mousedown', ({ detail }) => isMouse && noteTap(detail > 1), true);
window.addEventListener('keydown', () => noteTap(false), true);

/** A browser's taps are heard on the window. */
export const noteTouch = undefined;

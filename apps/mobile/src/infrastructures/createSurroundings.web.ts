import type { Surroundings } from '../repositories/surroundings';
import { createTurnTaking } from './createTurnTaking';

const NAME = 'school-timetable';

const listen = (target: EventTarget, events: string[], listener: () => void): (() => void) => {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
};

export const createSurroundings = (): Surroundings => {
  const otherTabs = new BroadcastChannel(NAME);
  return {
    // Browsers have locks only on HTTPS and localhost.
    exclusively: window.isSecureContext
      ? (name, work) => navigator.locks.request(`${NAME}/${name}`, work)
      : createTurnTaking(),
    announceWrite: () => otherTabs.postMessage(null),
    onWriteElsewhere: (listener) => listen(otherTabs, ['message'], listener),
    onWake: (listener) =>
      listen(window, ['online', 'offline', 'visibilitychange'], () => document.hidden || listener()),
  };
};

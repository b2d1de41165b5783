import type { Random } from '../../random';

const SAMPLES = 1024;

// Rounded, so that a last-digit difference between two engines' logarithms cannot change a timetable.
const SURPRISE = Array.from({ length: SAMPLES }, (_, i) => Math.round(-1000 * Math.log((i + 0.5) / SAMPLES)) / 1000);

export type Thermostat = {
  /** Cools from `hot` to `cold` as `progress` goes from 0 to 1. */
  set: (hot: number, cold: number, progress: number) => void;
  /** How much worse the next change may make things. Drawing it first lets a hopeless change be dropped early. */
  allowance: () => number;
};

export const createThermostat = (random: Random): Thermostat => {
  let temperature = 0;
  return {
    set: (hot, cold, progress) => {
      temperature = cold + (hot - cold) * (1 - progress) * (1 - progress);
    },
    allowance: () => (temperature * SURPRISE[random(SAMPLES)]!) | 0,
  };
};

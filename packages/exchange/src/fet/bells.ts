import { type Bells, periodTimes, type Week, weekSchema } from '@school-timetable/timetable';

const NOON = 12 * 60;

const clockTime = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** In minutes, from names such as "08:00" or "Period 1 8h00-8h40". Null unless each has a time. */
const timesOfHours = (names: readonly string[]): { start: number; end: number }[] | null => {
  const stated = names.map((name) =>
    [...name.matchAll(/(?:^|\D)([01]?\d|2[0-3])[:.hH]([0-5]\d)(?!\d)/g)].map(([, h, m]) => Number(h) * 60 + Number(m)),
  );
  if (stated.some((times) => times.length === 0)) return null;
  let latest = 0;
  const minutes = stated.map((times) =>
    times.slice(0, 2).map((time) => (latest = time + NOON / 2 < latest ? time + NOON : time)),
  );
  return minutes.map(([start, end], hour) => ({
    start: start!,
    end: end ?? minutes[hour + 1]?.[0] ?? start! + (hour > 0 ? start! - minutes[hour - 1]![0]! : 60),
  }));
};

/** The week with the times that its hours are named by, where they make sense. `hours` holds each period's hour. */
export const withBells = (week: Week, names: readonly string[], hours: readonly number[]): Week | null => {
  const all = timesOfHours(names);
  if (!all) return null;
  const times = hours.map((hour) => all[hour]!);
  const lengths = times.map(({ start, end }) => end - start).sort((a, b) => a - b);
  const ownTimes: Bells['ownTimes'] = [];
  const timed = {
    ...week,
    startTime: clockTime(times[0]!.start),
    periodMinutes: Math.min(Math.max(lengths[lengths.length >> 1]!, 30), 90),
  };
  times.forEach((time, i) => {
    const [start, end] = [clockTime(time.start), clockTime(time.end)];
    const usual = periodTimes({ ...timed, ownTimes }, i + 1);
    if (usual.start !== start || usual.end !== end) ownTimes.push({ period: i + 1, start, end });
  });
  return weekSchema.safeParse(ownTimes.length > 0 ? { ...timed, ownTimes } : timed).data ?? null;
};

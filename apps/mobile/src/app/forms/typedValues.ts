const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, in order from zero. */
const valueOfDigit = (digit: string): number => {
  let zero = digit.codePointAt(0)!;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (digit.codePointAt(0)! - zero) % 10;
};

const plain = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(valueOfDigit(digit)))
    .replace(/[٫∶]/g, (mark) => (mark === '٫' ? '.' : ':'))
    .trim()
    .toLowerCase();

const WHOLE_NUMBER = /^\+?(-?\d+|\d{1,3}(?:[ ']\d{3})+)(?:[.,]0{0,2})?$/;
/** Minutes given as "1 h", "1h30" or "1:30". */
const DURATION = /^(\d)\s*(?:hours?|heures?|hrs?|h|:(?=\d))\s*([0-5]\d)?$/;
const UNITS = {
  hours: /\s*(h\s*00|:00|(h|hrs?|hours?|heures?|p|p[eé]riode?s?)\.?)$/,
  minutes: /\s*(m|mn|mins?|minutes?|['’′])\.?$/,
  days: /\s*(d|j|days?|jours?)$/,
};

/** Null when nothing is typed, and NaN when it is no whole number. The field's own `unit` may follow the digits. */
export const readWholeNumber = (typed: string, unit?: keyof typeof UNITS): number | null => {
  const text = plain(typed);
  if (text === '') return null;
  const bare = unit ? text.replace(UNITS[unit], '') : text;
  const [, hours, minutes = 0] = (unit === 'minutes' && DURATION.exec(bare)) || [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  const digits = WHOLE_NUMBER.exec(bare)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/[ ']/g, ''));
};

const CLOCK_TIME = /^(\d{1,2}?)\s*[:.,h]?\s*(\d\d)?(?::00)?\s*(?:([ap])\.?\s?m?\.?|h|heures?|mi?n)?$/;

/** "8", "830", "8h30" or "2:15 pm" as HH:MM. Anything else comes back as it is, for the schema to refuse. */
export const readClockTime = (typed: string): string => {
  const [, hours, minutes = '00', half] = CLOCK_TIME.exec(plain(typed)) ?? [];
  if (hours === undefined || (half && Number(hours) > 12)) return typed;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
};

/** Null for an optional text that was left empty. */
export const readOptionalText = (typed: string): string | null => typed.trim() || null;

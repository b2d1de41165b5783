import { type PhraseKey, sayIn, type Values, type WordingLanguage } from '@school-timetable/wording';

type KindOf<Key> = Key extends `importing.${infer Kind}` ? Kind : never;

/** A fault or a note about a file. `row` is the number that a spreadsheet shows. */
export type Remark = { kind: KindOf<PhraseKey>; values?: Values; row?: number };

/** Ends the reading of a file. `refusalIn` gives the faults back. */
export const refuse: (...faults: Remark[]) => never = (...faults) => {
  throw Object.assign(new Error(faults[0]?.kind), { faults });
};

/** Any other error is thrown again. */
export const refusalIn = (error: unknown): Remark[] => {
  if (error instanceof Error && 'faults' in error) return error.faults as Remark[];
  throw error;
};

/** Whether saying what each column holds could put it right. */
export const isAboutColumns = ({ kind }: Remark): boolean =>
  /ColumnMissing$|^columnTwice$|^badGrid$|^gridHeading/.test(kind);

const LONGEST_QUOTED = 60;
const MOST_LISTED = 10;

export const quoted = (text: string): string =>
  text.length > LONGEST_QUOTED ? `${text.slice(0, LONGEST_QUOTED)}…` : text;

/** The values of a remark about several things. */
export const listed = (items: readonly (string | number)[]): Values => {
  const first = items.slice(0, MOST_LISTED).map((item) => quoted(String(item)));
  return { count: items.length, list: [...first, ...(items.length > MOST_LISTED ? ['…'] : [])].join(', ') };
};

export const describeRemark = (language: WordingLanguage, { kind, values, row }: Remark): string => {
  const say = sayIn(language);
  const text = say(`importing.${kind}`, values);
  return row === undefined ? text : say('importing.inRow', { row, text });
};

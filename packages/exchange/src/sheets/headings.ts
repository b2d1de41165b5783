import { foldedWords } from '../names';

export const NAME_ROLES = ['class', 'subject', 'teacher'] as const;
export type NameRole = (typeof NAME_ROLES)[number];

/** `grid` is a column of hours whose heading is a name. */
export const COLUMN_ROLES = [...NAME_ROLES, 'hours', 'room', 'lessons', 'together', 'group', 'grid'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const FILLERS = new Set(
  `a an the of per each in s name full no nr number weekly week wk w taught assigned allocated teaching
   d l de du des la le les en par nom prenom et n nb nbre nombre volume semaine sem hebdo hebdomadaire intitule libelle
   enseignee`.split(/\s+/),
);
const CODES = /\b(code|id|initial|initiale|abbreviation|abbr|sigle|abreviation)\b/g;

/** Without plurals. */
const wordsOf = (text: string): string[] =>
  foldedWords(text).map((word) => (FILLERS.has(word) ? word : word.replace(/(ss)es$|([^s])s$/, '$1$2')));

/** Each role's headings: first the sure ones, then those that serve when no column has a sure one. */
const HEADINGS: Record<Exclude<ColumnRole, 'grid'>, readonly [RegExp, RegExp?]> = {
  class: [
    /^(class(e)?|form|division|(class|form|tutor) group|groupe classe)$/,
    /^(section|grade|year|year group|cohort|student|pupil|eleve|niveau|homeroom|stream|promotion)$/,
  ],
  subject: [/^(subject|matiere|discipline)$/, /^(course|cour|enseignement|module|activity|activite|learning area)$/],
  teacher: [
    /^(co ?|second |2nd |main |lead |subject )?(teacher|enseignante?( e)?|professeure?( e)?|prof)( \d)?$/,
    /^(staff|staff member|tutor|instructor|lecturer|educator|faculty|by|intervenante?|formateur|instituteur|maitre)$/,
  ],
  hours: [
    /^(hour|hr|h|heure|horaire|heure cour|period|periode|(lesson|contact) hour)$/,
    /^(total (hour|period|heure)|load|allocation|pd|ppw|hpw|duration|duree|quotite|dotation)$/,
  ],
  room: [/^(room|classroom|salle|salle classe|salle cour)$/, /^(local|location|venue|lieu)$/],
  lessons: [
    /^(lesson|seance|lecon|session|(lesson|block) length|long lesson|split|decoupage|repartition|duree seance)$/,
  ],
  together: [/^(together|ensemble|run together|same time|at same time|meme temp|barrette|alignement|option block)$/],
  group: [/^(group|groupe|subgroup|sub group|sou groupe|set)$/],
};

const LONGEST_HEADING = 60;

/** The lower the rank, the surer. */
export type Heading = { role: ColumnRole; rank: number };

export const recogniseHeading = (text: string | undefined): Heading | null => {
  if (!text || text.length > LONGEST_HEADING) return null;
  const phrase = wordsOf(text.replace(/(\S)\s*\(.*\)$/, '$1').replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .filter((word) => !FILLERS.has(word))
    .join(' ');
  const uncoded = phrase.replace(CODES, '').trim();
  for (const [role, [sure, fallback]] of Object.entries(HEADINGS)) {
    const rank = [sure.test(phrase), sure.test(uncoded), fallback?.test(uncoded)].indexOf(true);
    if (rank >= 0) return { role: role as ColumnRole, rank };
  }
  return null;
};

/** How many different roles a row names. */
export const countHeadings = (cells: readonly (string | undefined)[]): number =>
  new Set(cells.flatMap((cell) => recogniseHeading(cell)?.role ?? [])).size;

const TOTAL = /^((sub|sou|grand) ?)?(total|totaux|sum|somme)\b|\b(sub ?)?total$/;

export const namesTotal = (text: string | undefined): boolean =>
  !!text && /tot|sum|som/i.test(text) && TOTAL.test(wordsOf(text).join(' '));

const FIGURES =
  /^(no|n|nr|id|note|comment|commentaire|remark|remarque|observation|max|maximum|maxi|min|target|contract|service|or|hsa|hp|ecart|difference|balance|solde|remaining|reste|effectif|size|fte|etp|code)\b(?! ?\d)/;

/** A column of numbers that stands beside a grid's classes. */
export const namesOtherFigure = (text: string): boolean =>
  namesTotal(text) || FIGURES.test(wordsOf(text).join(' ') || 'no');

import { foldedWords } from '../names';

export const NAME_ROLES = ['class', 'subject', 'teacher'] as const;
export type NameRole = (typeof NAME_ROLES)[number];

export const isNameRole = (role: string | null | undefined): role is NameRole =>
  NAME_ROLES.some((each) => each === role);

/** `year` goes before the class's name, and `forename` before the teacher's. `grid` is hours headed by a name. */
export const COLUMN_ROLES = [
  ...NAME_ROLES,
  'hours',
  'room',
  'lessons',
  'together',
  'group',
  'year',
  'forename',
  'grid',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const FILLERS = new Set(
  `a an the of per each in s name full no nr number weekly week wk w taught assigned allocated teaching
   d l de du des la le les en par nom prenom et n nb nbre nombre volume semaine sem hebdo hebdomadaire intitule libelle
   enseignee last surname family famille`.split(/\s+/),
);
const CODES = /\b(code|id|initial|initiale|abbreviation|abbr|sigle|abreviation)\b/g;

/** Without plurals. */
const wordsOf = (text: string): string[] =>
  foldedWords(text).map((word) => (FILLERS.has(word) ? word : word.replace(/(ss)es$|([^s])s$/, '$1$2')));

/** Each role's headings: first the sure ones, then those that serve when no column has a sure one. */
const HEADINGS: Record<Exclude<ColumnRole, 'forename' | 'grid'>, readonly [RegExp, RegExp?]> = {
  class: [
    /^(class(e)?|form|division|(class|form|tutor) group|groupe classe)$/,
    /^(section|class section|cl|cohort|student|pupil|eleve|homeroom|stream|promotion|(student|teaching) group)$/,
  ],
  subject: [
    /^(subject|matiere|discipline)$/,
    /^(course|cour|mat|subj|enseignement|module|activity|activite|learning area)$/,
  ],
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
  year: [/^(grade|year|year group|level|grade level|niveau)$/],
  group: [/^(group|groupe|subgroup|sub group|sou groupe|set)$/],
};

const LONGEST_HEADING = 60;
/** A remark in brackets changes nothing, unless it says that the figures are not a week's periods. */
const REMARK = /(\S)\s*\((?!.*(year|annu|\ban\b|term|fortnight|quinzaine|\bmin)).*\)$/i;
const FORENAME = /\b(first name|firstname|forename|given name|prenom)\b/;
const SURNAME = /\b(last name|surname|family name|famille)\b/;

/** The lower the rank, the surer. */
export type Heading = { role: ColumnRole; rank: number };

export const recogniseHeading = (text: string | undefined): Heading | null => {
  if (!text || text.length > LONGEST_HEADING) return null;
  const words = wordsOf(text.replace(REMARK, '$1').replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'));
  const whole = words.join(' ');
  if (FORENAME.test(whole) && !SURNAME.test(whole) && !words.includes('nom')) return { role: 'forename', rank: 0 };
  const phrase = words.filter((word) => !FILLERS.has(word)).join(' ');
  if (!phrase && SURNAME.test(whole)) return { role: 'teacher', rank: 0 };
  if (!phrase && /\b(name|nom)\b/.test(whole)) return { role: 'teacher', rank: 3 };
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
  /^(no|n|nr|id|note|comment|commentaire|remark|remarque|observation|max|maximum|maxi|min|target|contract|service|or|hsa|hp|ecart|difference|balance|solde|remaining|reste|effectif|(class )?size|pupil|student|eleve|fte|etp|code|part time|temp partiel|decharge|ponderation|cap|capacity|check|left|spare|over|under|available|required|besoin)\b(?! ?\d)/;

/** A column of numbers that stands beside a grid's classes. */
export const namesOtherFigure = (text: string): boolean =>
  namesTotal(text) || text.includes('%') || FIGURES.test(wordsOf(text).join(' ') || 'no');

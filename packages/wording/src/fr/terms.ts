import type * as en from '../en/terms';

export const days: typeof en.days = {
  0: 'Lundi',
  1: 'Mardi',
  2: 'Mercredi',
  3: 'Jeudi',
  4: 'Vendredi',
  5: 'Samedi',
  6: 'Dimanche',
};

export const daysInSentence: typeof en.daysInSentence = {
  0: 'lundi',
  1: 'mardi',
  2: 'mercredi',
  3: 'jeudi',
  4: 'vendredi',
  5: 'samedi',
  6: 'dimanche',
};

export const shortDays: typeof en.shortDays = { 0: 'Lun', 1: 'Mar', 2: 'Mer', 3: 'Jeu', 4: 'Ven', 5: 'Sam', 6: 'Dim' };

export const terms: typeof en.terms = {
  cell: '{{day}} en période {{period}}',
  noSuchDay: 'jour {{number}}',
  lesson: '{{subject}} en {{className}}',
  commonLesson: '{{subject}} pour toutes les classes',
  deletedLesson: 'Un cours supprimé pour {{className}}',
  allClasses: 'toutes les classes',
  allClassesTitle: 'Toutes les classes',
  noTeacher: 'aucun enseignant',
  noOneClass: 'aucune classe en particulier',
  group: '{{subject}} ({{group}})',
  longLesson: '{{lesson}} ({{count}} périodes)',
  lessons_zero: '0 séance',
  lessons_one: '{{count}} séance',
  lessons_other: '{{count}} séances',
  maxDailyHours_one: '{{count}} heure par jour',
  maxDailyHours_other: '{{count}} heures par jour',
  maxDays_one: '{{count}} jour par semaine',
  maxDays_other: '{{count}} jours par semaine',
  hours_one: '{{count}} heure',
  hours_other: '{{count}} heures',
  periods_zero: '0 période',
  periods_one: '{{count}} période',
  periods_other: '{{count}} périodes',
  and: '{{first}} et {{last}}',
  andMore: '{{first}} et {{count}} autres',
};

export const deleted: typeof en.deleted = {
  class: 'une classe supprimée',
  teacher: 'un enseignant supprimé',
  subject: 'une matière supprimée',
  room: 'une salle supprimée',
  requirement: 'un cours supprimé',
};

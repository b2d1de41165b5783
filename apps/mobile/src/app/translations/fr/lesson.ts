import type * as en from '../en/lesson';

export const lesson: typeof en.lesson = {
  everyClass: 'Toutes les classes',
  deletedCourse: 'Cours supprimé',
  common: 'cours commun',
  byHand: 'placé à la main',
  inConflict: 'en conflit',
  emptySlot: 'Créneau vide',
  unavailable: 'Indisponible',
  teacherGap: 'Trou',
};

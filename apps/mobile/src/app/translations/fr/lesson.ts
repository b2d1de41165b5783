import type * as en from '../en/lesson';

export const lesson: typeof en.lesson = {
  everyClass: 'Toutes les classes',
  deletedCourse: 'Cours supprimé',
  common: 'cours commun',
  shared: 'partagé entre classes',
  periods_one: '{{count}} heure',
  periods_other: '{{count}} heures',
  fixed: 'horaire fixe',
  fixedHere: '{{subject}} est fixé ici, mais n’est pas placé',
  pinned: 'épinglé',
  inConflict: 'en conflit',
  emptySlot: 'Créneau vide',
  unavailable: 'Indisponible',
  teacherGap: 'Trou',
};

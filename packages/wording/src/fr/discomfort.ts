import type * as en from '../en/discomfort';

export const discomfortName: typeof en.discomfortName = {
  bunching: 'Matières concentrées',
  freePeriods: 'Heures libres des classes',
  loneLessons: 'Journées d’un seul cours',
  unevenness: 'Journées déséquilibrées',
  longDays: 'Longues journées des enseignants',
  teacherGaps: 'Trous des enseignants',
  scatter: 'Matières morcelées dans la journée',
  closeDays: 'Matières sur des jours consécutifs',
  lateLessons: 'Matières du matin placées tard',
};

export const discomfortCase: typeof en.discomfortCase = {
  bunching: '{{name}} a {{lessons}} de la même matière, {{subject}}, le {{day}}, au lieu de {{fair}} au plus.',
  freePeriods_one: '{{name}} a une heure libre le {{day}}, en période {{periods}}.',
  freePeriods_other: '{{name}} a {{count}} heures libres le {{day}}, en périodes {{periods}}.',
  loneLessons: '{{name}} ne vient le {{day}} que pour la période {{periods}}.',
  unevenness: '{{name}} a {{hours}} le {{day}}, contre {{fair}} dans une semaine équilibrée.',
  longDays: '{{name}} assure {{hours}} le {{day}}, alors que {{fair}} suffiraient.',
  teacherGaps_one: '{{name}} a un trou le {{day}}, en période {{periods}}.',
  teacherGaps_other: '{{name}} a {{count}} trous le {{day}}, en périodes {{periods}}.',
  scatter: '{{name}} a {{subject}} en plusieurs fois le {{day}}, en périodes {{periods}}.',
  closeDays: '{{name}} n’a {{subject}} que des jours consécutifs : {{days}}.',
  lateLessons_one: '{{name}} a {{subject}} tard le {{day}}, en période {{periods}}.',
  lateLessons_other: '{{name}} a {{subject}} tard le {{day}}, en périodes {{periods}}.',
  smallRoom: '{{room}} a une capacité de {{capacity}}, mais {{lesson}} compte {{students}} élèves.',
};

export const discomfortShort: typeof en.discomfortShort = {
  bunching: '{{subject}} : {{name}} a {{lessons}} le {{day}}, contre {{fair}} dans une répartition régulière.',
  unevenness: '{{name}} a {{hours}} le {{day}}, contre {{fair}} dans une semaine équilibrée.',
};

export const worse: typeof en.worse = {
  bunching: 'Concentre les matières',
  freePeriods_one: 'Ajoute une heure libre',
  freePeriods_other: 'Ajoute {{count}} heures libres',
  loneLessons_one: 'Fait venir un enseignant pour un seul cours',
  loneLessons_other: 'Ajoute {{count}} journées d’un seul cours',
  unevenness: 'Déséquilibre les journées',
  longDays: 'Allonge trop la journée d’un enseignant',
  teacherGaps_one: 'Ajoute un trou à un enseignant',
  teacherGaps_other: 'Ajoute {{count}} trous aux enseignants',
  scatter: 'Morcelle une matière dans la journée',
  closeDays_one: 'Place une matière sur des jours consécutifs',
  closeDays_other: 'Place {{count}} matières sur des jours consécutifs',
  lateLessons_one: 'Place tard une matière du matin',
  lateLessons_other: 'Place tard {{count}} périodes de matières du matin',
};

export const better: typeof en.better = {
  bunching: 'Répartit mieux les matières',
  freePeriods_one: 'Retire une heure libre',
  freePeriods_other: 'Retire {{count}} heures libres',
  loneLessons_one: 'Évite à un enseignant une journée d’un seul cours',
  loneLessons_other: 'Retire {{count}} journées d’un seul cours',
  unevenness: 'Équilibre les journées',
  longDays: 'Raccourcit la longue journée d’un enseignant',
  teacherGaps_one: 'Retire un trou à un enseignant',
  teacherGaps_other: 'Retire {{count}} trous aux enseignants',
  scatter: 'Morcelle moins les matières dans la journée',
  closeDays_one: 'Espace les jours d’une matière',
  closeDays_other: 'Espace les jours de {{count}} matières',
  lateLessons_one: 'Une période tardive de moins pour une matière du matin',
  lateLessons_other: '{{count}} périodes tardives de moins pour les matières du matin',
};

import type * as en from '../en/setup';

export const setup: typeof en.setup = {
  days: 'Jours de classe',
  noDay: 'Choisissez au moins un jour.',
  periodsPerDay: 'Périodes par jour',
  lunch: 'Pause déjeuner',
  noLunch: 'Aucune',
  period: 'Période {{period}}',
  startTime: 'Heure de début',
  periodMinutes: 'Minutes par période',
  halfDays: 'Demi-journées',
  endsAfter: '{{day}} : fin après',
  slots_one: '{{count}} créneau par classe',
  slots_other: '{{count}} créneaux par classe',
  makesStale: 'Vos emplois du temps seront marqués comme périmés jusqu’à leur réparation ou à la prochaine génération.',
  delete: 'Supprimer l’établissement',
  deleteMessage: 'Ses classes, enseignants, matières, salles et emplois du temps disparaîtront de tous vos appareils.',
};

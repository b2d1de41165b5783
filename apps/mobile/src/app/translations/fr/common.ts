import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'Emploi du temps',
  menu: 'Menu',
  closeMenu: 'Fermer le menu',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  save: 'Enregistrer',
  delete: 'Supprimer',
  retry: 'Réessayer',
  loading: 'Chargement…',
  search: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  noMatch: 'Aucun résultat',
  noMatchHint: 'Essayez avec moins de lettres ou une autre orthographe.',
  discardTitle: 'Abandonner vos modifications ?',
  discard: 'Abandonner',
  keepEditing: 'Continuer',
  crashed: 'Une erreur est survenue',
  crashedHint: 'Tout ce que vous avez enregistré est toujours sur cet appareil.',
  hours: '{{count}} h',
  hoursOf: '{{hours}} h sur {{limit}}',
};

export const sections: typeof en.sections = {
  Dashboard: 'Tableau de bord',
  Timetable: 'Emploi du temps',
  Generate: 'Générer',
  Records: 'Gérer les données',
  Setup: 'Semaine',
  Versions: 'Versions',
  Export: 'Exporter',
  Import: 'Import et sauvegarde',
  Schools: 'Établissements',
  Settings: 'Réglages',
};

export const grid: typeof en.grid = {
  cell: '{{day}}, période {{period}} :',
  periodHeading: 'Période {{period}}, de {{start}} à {{end}}',
  lunch: 'Déjeuner',
  usable: 'Libre',
  pastHalfDay: 'Pas de cours',
};

export const startup: typeof en.startup = {
  unreadable: 'Impossible de lire vos données',
  unreadableHint: 'Rien n’a été modifié ni effacé. Réessayez, ou redémarrez l’appareil.',
  needsNewerApp: 'Mettez l’application à jour',
  needsNewerAppHint:
    'Les données de cet appareil viennent d’une version plus récente. Elles sont intactes et s’ouvriront après la mise à jour.',
};

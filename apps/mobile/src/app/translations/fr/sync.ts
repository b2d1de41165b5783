import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  offline: 'Hors ligne – les modifications seront synchronisées',
  storageFailed: 'Cet appareil n’a pas pu stocker les données synchronisées. Libérez de l’espace.',
  slow: 'Synchronisation…',
  pending: 'En attente de synchronisation',
  refused: 'Non synchronisé. {{reason}}',
  nameClash: 'Ce nom existe en double. Renommez ou supprimez l’un des deux.',
  mismatched:
    'Ne correspond plus aux cours qui ont lieu en même temps, et reste donc de côté. Donnez-leur les mêmes heures.',
  dangling: 'Utilise un élément supprimé. Choisissez-en un autre, ou supprimez cette ligne.',
};

export const versions: typeof en.versions = {
  noneHint: 'Générez-en un : il sera conservé ici.',
  withPro: 'Avec Pro, comparez jusqu’à {{limit}} versions.',
  kept: 'Versions : {{count}} sur {{limit}}.',
  activeHint: 'La version active est celle que vous consultez, modifiez et exportez.',
  active: 'Active',
  stale: 'Périmée : la semaine a changé',
  lock: 'Verrouiller {{name}}',
  unlock: 'Déverrouiller {{name}}',
  lockedHint: 'Déverrouillez cette version pour la renommer ou la supprimer.',
  setActive: 'Activer',
  duplicate: 'Dupliquer',
  rename: 'Renommer',
  name: 'Nom',
  differs: 'Affichée telle qu’au verrouillage. Les données de l’établissement ont changé depuis.',
  unlockTitle: 'Déverrouiller {{name}} ?',
  unlockWithoutPro: 'Il faudra Pro pour la verrouiller de nouveau.',
  unlockToToday: 'Elle affichera les classes, enseignants et horaires actuels, et non ceux du verrouillage.',
  unlockAction: 'Déverrouiller',
  replaceTitle: 'Remplacer {{name}} ?',
  replaceUnannounced: 'L’offre gratuite garde une seule version : le nouvel emploi du temps prend sa place.',
  replaceEdited: 'Ses modifications manuelles seront perdues.',
  replaceScores: 'Le nouvel emploi du temps obtient {{after}}, et celui-ci {{before}}.',
  replaceComfort: 'Les deux obtiennent {{score}}, mais le nouvel emploi du temps est moins confortable.',
  replace: 'Remplacer',
  keep: 'La garder',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteHint: 'Cet emploi du temps sera supprimé définitivement. Vos classes, enseignants et cours sont conservés.',
};

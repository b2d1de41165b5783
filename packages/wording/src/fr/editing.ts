import type * as en from '../en/editing';

export const effect: typeof en.effect = {
  gapsClosed_one: 'Comble un trou',
  gapsClosed_other: 'Comble {{count}} trous',
  gapsOpened_one: 'Crée un trou',
  gapsOpened_other: 'Crée {{count}} trous',
  pinsMoved_one: 'Déplace un cours épinglé',
  pinsMoved_other: 'Déplace {{count}} cours épinglés',
  roomTooSmall: 'La salle est trop petite',
  secondThatDay: '{{subject}} pour la deuxième fois ce jour-là',
  manyThatDay: '{{subject}} {{total}} fois ce jour-là',
};

export const move: typeof en.move = {
  added: '{{lesson}} prend place {{to}}.',
  moved: '{{lesson}} a lieu {{to}} au lieu de {{from}}.',
  updated: '{{lesson}} reste {{to}}.',
  removed: '{{lesson}} n’a plus lieu {{from}}.',
  pinned: '{{lesson}}, {{to}} : ce cours est épinglé.',
  unpinned: '{{lesson}}, {{to}} : ce cours n’est plus épinglé.',
  newTeacher_one: 'Enseignant : {{teacher}}.',
  newTeacher_other: 'Enseignants : {{teacher}}.',
  newRoom_one: 'Salle : {{room}}.',
  newRoom_other: 'Salles : {{room}}.',
  noRoom: 'Ce cours n’a plus de salle.',
};

export const edit: typeof en.edit = {
  moves_one: '{{count}} déplacement',
  moves_other: '{{count}} déplacements',
  others_one: '{{count}} autre cours change aussi.',
  others_other: '{{count}} autres cours changent aussi.',
  current: 'Sa place actuelle',
  free: 'Libre',
  swap: 'Échanger avec {{lessons}}',
  noSwap: '{{lesson}} ne peut pas prendre sa place : {{refusal}}',
  locked: 'Cette version est verrouillée. Déverrouillez-la pour la modifier.',
  outdated: 'L’emploi du temps ou l’établissement vient de changer. Réessayez.',
};

export const repair: typeof en.repair = {
  nothing: 'Aucun cours ne change.',
  summary: '{{changes}}.',
  moved_one: '{{count}} cours est déplacé',
  moved_other: '{{count}} cours sont déplacés',
  updated_one: '{{count}} cours est mis à jour sur place',
  updated_other: '{{count}} cours sont mis à jour sur place',
  added_one: '{{count}} cours est placé',
  added_other: '{{count}} cours sont placés',
  removed_one: '{{count}} cours est retiré',
  removed_other: '{{count}} cours sont retirés',
  pinned_one: '{{count}} cours est épinglé',
  pinned_other: '{{count}} cours sont épinglés',
  unpinned_one: '{{count}} cours n’est plus épinglé',
  unpinned_other: '{{count}} cours ne sont plus épinglés',
};

export const changed: typeof en.changed = {
  nobody: 'La semaine ne change pour aucune classe ni aucun enseignant.',
  classes_one: 'La semaine change pour {{count}} classe : {{names}}.',
  classes_other: 'La semaine change pour {{count}} classes : {{names}}.',
  teachers_one: 'La semaine change pour {{count}} enseignant : {{names}}.',
  teachers_other: 'La semaine change pour {{count}} enseignants : {{names}}.',
};

import type * as en from '../en/editing';

export const effect: typeof en.effect = {
  gapsClosed_one: 'Comble un trou',
  gapsClosed_other: 'Comble {{count}} trous',
  gapsOpened_one: 'Crée un trou',
  gapsOpened_other: 'Crée {{count}} trous',
  roomTooSmall: 'La salle est trop petite',
  secondThatDay: '{{subject}} pour la deuxième fois ce jour-là',
  manyThatDay: '{{subject}} {{total}} fois ce jour-là',
  moreBunched: 'Concentre les matières',
  lessBunched: 'Répartit mieux les matières',
  moreUneven: 'Déséquilibre les journées',
  lessUneven: 'Équilibre les journées',
  moreTeacherGaps_one: 'Ajoute un trou à un enseignant',
  moreTeacherGaps_other: 'Ajoute {{count}} trous aux enseignants',
  fewerTeacherGaps_one: 'Retire un trou à un enseignant',
  fewerTeacherGaps_other: 'Retire {{count}} trous aux enseignants',
};

export const move: typeof en.move = {
  add: '{{lesson}} prend place {{to}}.',
  move: '{{lesson}} a lieu {{to}} au lieu de {{from}}.',
  stay: '{{lesson}} reste {{to}}.',
  remove: '{{lesson}} n’a plus lieu {{from}}.',
  newTeacher: 'Enseignant : {{teacher}}.',
  newRoom: 'Salle : {{room}}.',
  noRoom: 'Ce cours n’a plus de salle.',
};

export const edit: typeof en.edit = {
  moves_one: '{{count}} déplacement',
  moves_other: '{{count}} déplacements',
  current: 'Sa place actuelle',
  free: 'Libre',
  swap: 'Échanger avec {{lesson}}',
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
};

import type * as en from '../en/generate';

export const generate: typeof en.generate = {
  start: 'Générer',
  anyway: 'Générer quand même',
  again: 'Générer à nouveau',
  checking: 'Vérification de l’établissement…',
  ready: 'Prêt à générer',
  readyHint: '{{lessons}} pour {{classes}}, à placer sur cet appareil en 20 secondes au plus.',
  lessons_one: '{{count}} cours',
  lessons_other: '{{count}} cours',
  classes_one: '{{count}} classe',
  classes_other: '{{count}} classes',
  blocked_one: 'Ce point est à corriger avant de générer. Touchez-le pour y aller.',
  blocked_other: 'Ces points sont à corriger avant de générer. Touchez-en un pour y aller.',
  toFix: 'À corriger',
  impossible:
    'Aucun emploi du temps de cet établissement ne peut être complet. Corrigez la cause, ou générez le meilleur possible.',
  replaces: 'Le résultat remplacera « {{name}} ».',
  addsVersion: 'Le résultat sera une nouvelle version, à côté de « {{name}} ».',
  locked: '« {{name}} » est verrouillée et, sans Pro, générer la remplacerait.',

  editsTitle: 'Vos modifications',
  hasEdits: '« {{name}} » a été modifiée à la main.',
  keep_one: 'Garder {{count}} cours en place',
  keep_other: 'Garder {{count}} cours en place',
  keepDetail:
    'Ce que vous avez placé à la main reste, sauf si une règle l’interdit désormais. Le reste se place autour.',
  afresh: 'Repartir de zéro',
  afreshLoses: 'Tous les cours sont replacés, et vos modifications sont perdues.',
  afreshKeeps: 'Tous les cours sont replacés. « {{name}} » garde vos modifications.',
  versionToDeleteTitle: 'Supprimer une version',
  full: 'Un établissement garde {{total}} versions. Choisissez celle à supprimer à l’enregistrement de la nouvelle.',
  allLocked:
    'Un établissement garde {{total}} versions, et toutes sont verrouillées. Déverrouillez-en une dans Versions.',

  pass: 'Passe {{pass}}/3',
  pass1: 'Placement des cours communs et des plus contraints',
  pass2: 'Placement des autres cours',
  pass3: 'Suppression des trous et équilibrage de la semaine',
  progress: 'Progression',
  starting: 'Démarrage…',
  placed: '{{placed}} cours placés sur {{required}}',
  onDevice: 'Aucun réseau n’est nécessaire. Si vous changez d’application, le calcul vous attend.',
  useBest: 'Garder le meilleur résultat actuel',

  versionName: 'Version {{number}}',
  savedAs: 'Enregistré sous « {{name}} »',
  saveAgain: 'Réessayer d’enregistrer',
  view: 'Voir l’emploi du temps',
};

export const report: typeof en.report = {
  title: 'Rapport de qualité',
  composing: 'Examen de l’emploi du temps…',
  score: 'Score',
  placed: 'Cours placés',
  placedOf: '{{placed}} sur {{required}}',
  conflicts: 'Conflits',
  outsideWeek: 'Cours hors de la semaine',
  proofs: 'Pourquoi il ne peut être complet',
  unplaced: 'Cours non placés',
  classGaps: 'Trous des classes',
  overCap: 'Enseignants au-delà de leur maximum',
  teacherGaps: 'Trous des enseignants',
  bunchedSubjects: 'Matières concentrées',
  unevenDays: 'Journées déséquilibrées',
  smallRooms: 'Salles trop petites',
};

import type * as en from '../en/diagnosis';

export const blocker: typeof en.blocker = {
  noClass: 'L’établissement n’a pas encore de classe.',
  noClassAdvice: 'Ajoutez une classe, puis ses matières et leurs heures.',
  noRequirement: 'Il n’y a pas encore de cours à placer.',
  noRequirementAdvice: 'Ouvrez une classe et ajoutez ses matières et leurs heures.',
  classOverCapacity: '{{className}} a {{hours}}, mais la semaine ne compte que {{periods}}.',
  classOverCapacityAdvice: 'Retirez {{excess}} de son programme, ou allongez la semaine.',
  teacherOverMaximum: '{{teacher}} a {{hours}} à assurer, pour un maximum de {{maximum}} par semaine.',
  teacherOverMaximumAdvice: 'Relevez ce maximum, ou confiez {{excess}} à un autre enseignant.',
  teacherOverAvailability: '{{teacher}} a {{hours}} à assurer, mais est disponible sur {{periods}}.',
  teacherOverAvailabilityAdvice: 'Élargissez ses disponibilités, ou confiez {{excess}} à un autre enseignant.',
};

export const proof: typeof en.proof = {
  unplaced_one: 'Au moins {{count}} cours ne peut pas être placé.',
  unplaced_other: 'Au moins {{count}} cours ne peuvent pas être placés.',
  unplacedWithoutGaps_one: 'Au moins {{count}} cours ne peut pas être placé sans trou.',
  unplacedWithoutGaps_other: 'Au moins {{count}} cours ne peuvent pas être placés sans trou.',
  onlyWithinReach: 'Seules comptent ici les périodes que les classes peuvent atteindre sans trou.',
  besideCommon_one: 'Un cours commun occupe {{count}} période.',
  besideCommon_other: 'Les cours communs occupent {{count}} périodes.',
  cover: 'Les cours communs ne peuvent remplir que {{hours}} des {{count}} périodes dans ce cas : {{cells}}.',
  cuts: 'Une classe n’a aucun enseignant disponible {{cells}}.',

  noRoomOfType_one: '{{subjects}} demande une salle de type {{roomType}}, mais l’établissement n’en a pas.',
  noRoomOfType_other: '{{subjects}} demandent une salle de type {{roomType}}, mais l’établissement n’en a pas.',
  noRoomOfTypeAdvice: 'Ajoutez une salle de ce type, ou changez le type que demande la matière.',
  roomOfWrongType:
    '{{subject}} demande une salle de type {{roomType}}, mais {{room}}, la salle choisie, n’est pas de ce type.',
  roomOfWrongTypeAdvice: 'Choisissez une autre salle dans le programme, ou changez le type de celle-ci.',
  roomsOverbooked_one: '{{rooms}} doit accueillir {{hours}}, mais peut en contenir {{available}}.',
  roomsOverbooked_other:
    'Les {{count}} salles de type {{roomType}} doivent accueillir {{hours}}, mais peuvent en contenir {{available}}.',
  roomsOverbookedAdvice: 'Déplacez {{excess}} dans une autre salle, ou ajoutez une salle du même type.',
  roomsAndTeachers_one:
    '{{teachers}} ont {{hours}} dans la même salle, {{rooms}}, qui peut en contenir {{available}} pendant leurs disponibilités.',
  roomsAndTeachers_other:
    '{{teachers}} ont {{hours}} dans les {{count}} salles de type {{roomType}}, qui peuvent en contenir {{available}} pendant leurs disponibilités.',
  roomsAndTeachersAdvice:
    'Élargissez leurs disponibilités, par exemple {{cells}}, ou déplacez {{excess}} dans une autre salle.',
  commonShortOfSlots_one: 'Le cours commun {{subjects}} compte {{hours}}, mais dispose de {{periods}}.',
  commonShortOfSlots_other: 'Les cours communs {{subjects}} comptent {{hours}}, mais disposent de {{periods}}.',
  commonShortOfSlotsAdvice: 'Donnez plus de disponibilités à {{teachers}}, ou retirez {{excess}}.',
  teacherBesideCommon: '{{teacher}} a {{hours}} hors cours communs, mais il lui reste {{periods}} pour les assurer.',
  teacherBesideCommonAdvice: 'Élargissez ses disponibilités, ou confiez {{excess}} à un autre enseignant.',
  teachersShareSlots:
    '{{teachers}} ont {{hours}} avec {{className}}, mais leurs disponibilités réunies ne couvrent que {{periods}}.',
  teachersShareSlotsAdvice:
    'Élargissez leurs disponibilités, par exemple {{cells}}, ou confiez {{excess}} à un autre enseignant.',
  daysCutShort:
    '{{className}} a {{hours}}, mais ses journées peuvent en contenir {{available}}, car aucun de ses enseignants n’est disponible {{cells}}.',
  daysCutShortAdvice: 'Rendez l’un de ses enseignants disponible {{cell}}.',
  teachersOutOfReach_one:
    '{{teachers}} a {{hours}} avec {{classes}}, mais est disponible sur {{periods}} qu’on puisse atteindre sans trou.',
  teachersOutOfReach_other:
    '{{teachers}} ont {{hours}} avec {{classes}}, mais sont disponibles sur {{periods}} qu’on puisse atteindre sans trou.',
  teachersOutOfReachAdvice: 'Donnez à {{teachers}} des disponibilités plus tôt dans la journée.',
  periodsShortOfHours_one:
    'Pour ne pas avoir de trou, {{className}} doit avoir cours {{cells}}. Personne n’est alors disponible sauf {{teachers}}, qui a {{hours}} dans cette classe.',
  periodsShortOfHours_other:
    'Pour ne pas avoir de trou, {{className}} doit avoir cours {{cells}}. Personne n’est alors disponible sauf {{teachers}}, qui ont {{hours}} dans cette classe.',
  periodsShortOfHoursAdvice: 'Rendez un autre de ses enseignants disponible sur {{excess}} de ces périodes.',
  periodWithoutTeacher:
    'Pour ne pas avoir de trou, {{classes}} doit avoir cours {{cell}}, mais aucun de ses enseignants n’est disponible.',
  periodShortOfTeachers_one:
    '{{cellTitle}}, il faut un enseignant pour {{needed}} classes ({{classes}}), mais un seul des leurs est disponible : {{teachers}}.',
  periodShortOfTeachers_other:
    '{{cellTitle}}, il faut un enseignant pour {{needed}} classes ({{classes}}), mais seuls {{count}} des leurs sont disponibles : {{teachers}}.',
  periodShortOfTeachersAdvice_one: 'Rendez disponible {{count}} autre enseignant de ces classes à ce moment.',
  periodShortOfTeachersAdvice_other: 'Rendez disponibles {{count}} autres enseignants de ces classes à ce moment.',
  periodShortOfRooms:
    '{{cellTitle}}, il faut une salle pour {{needed}} classes ({{classes}}), mais les cours possibles à ce moment utilisent seulement {{rooms}}.',
  periodShortOfRoomsAdvice: 'Ajoutez une salle, ou rendez disponible à ce moment un enseignant qui n’en a pas besoin.',
  periodShortOfClasses:
    '{{teachers}} doivent enseigner sur toutes leurs disponibilités, mais {{cell}}, ils sont {{needed}} pour seulement {{classes}}.',
  periodShortOfClassesAdvice:
    'Rendez l’un d’eux disponible à d’autres moments, ou confiez une partie de leurs heures à un autre enseignant.',
  weekTooThin:
    '{{cellTitle}}, il y a un enseignant pour {{staffed}} des {{total}} classes ({{classes}}), et tout cours plus tard ce jour-là laisse un trou aux autres.',
  weekHolds: 'La semaine contient donc {{available}} de leurs {{hours}}.',
  weekHoldsWithOthers_one:
    'Avec {{count}} autre période dans ce cas, la semaine contient {{available}} de leurs {{hours}}.',
  weekHoldsWithOthers_other:
    'Avec {{count}} autres périodes dans ce cas, la semaine contient {{available}} de leurs {{hours}}.',
  weekTooThinAdvice: 'Rendez plus d’enseignants disponibles {{cells}}. Indisponibilités {{cell}} : {{teachers}}.',
  tooFewTeachersAdvice: 'Répartissez les heures de ces classes entre plus d’enseignants.',
};

export const reason: typeof en.reason = {
  notFound: 'Aucune solution n’a été trouvée à temps, mais il en existe peut-être une.',
  bottlenecks: 'Les points les plus tendus : {{names}}.',
  notFoundAdvice: 'Générez de nouveau, ou donnez à {{name}} moins d’heures ou plus de liberté.',
  generateAgainAdvice: 'Générez de nouveau.',
  inConflictAdvice: 'Déplacez ou retirez le cours en conflit, ou réparez l’emploi du temps.',
  placeable: 'Ce cours peut être placé à la main {{cell}}.',
  placeableWithGap: 'Ce cours peut être placé à la main {{cell}}, mais cela crée un trou.',
  neverFree: '{{className}} n’a aucune période libre.',
  neverAllFree: 'Il n’y a aucune période où toutes les classes sont libres.',
  noFreeSlot_one: 'Ce cours est bloqué sur la seule période libre : {{refusals}}.',
  noFreeSlot_other: 'Ce cours est bloqué sur les {{count}} périodes libres : {{refusals}}.',
  refusalAt: '{{refusal}} ({{cell}})',
  makeRoomAdvice: 'Faites de la place en déplaçant d’autres cours, ou réparez l’emploi du temps.',
  fillable: 'Vous pouvez y placer {{lesson}}.',
  closable: 'Vous pouvez y déplacer {{lesson}}, qui a lieu {{cell}}.',
  nothingFits: 'Aucun cours ne peut y aller tel quel : {{refusals}}.',
  nothingToMove: 'Aucun cours ne peut y aller tel quel.',
};

export const report: typeof en.report = {
  promiseHolds: 'Aucune heure creuse : tous les cours sont placés et aucune classe n’a de trou.',
  promiseBroken: 'Il reste des heures creuses : {{faults}}.',
  nothingToPlace: 'Il n’y a pas encore de cours à placer.',
  unplacedCount_one: '{{count}} cours n’est pas placé',
  unplacedCount_other: '{{count}} cours ne sont pas placés',
  gapCount_one: 'une classe a {{count}} trou',
  gapCount_other: 'les classes ont {{count}} trous',
  unplaced_one: '{{lesson}}, avec {{teacher}} : {{count}} heure n’est pas placée.',
  unplaced_other: '{{lesson}}, avec {{teacher}} : {{count}} heures ne sont pas placées.',
  gap: '{{name}} a un trou {{cell}}.',
  bunchedSubject:
    '{{className}} a {{hours}} de la même matière, {{subject}}, le {{day}}, au lieu de {{fairShare}} au plus.',
  unevenDay: '{{className}} a {{hours}} le {{day}}, contre {{levelHours}} dans une semaine équilibrée.',
  smallRoom: '{{room}} a une capacité de {{capacity}}, mais {{lesson}} compte {{students}} élèves.',
};

const en = {
  sheets: { class: 'Classes', teacher: 'Teachers', room: 'Rooms', lessons: 'Lessons' },
  columns: ['Day', 'Period', 'Start', 'End', 'Length', 'Classes', 'Subject', 'Group', 'Teachers', 'Room'],
  lunch: 'Lunch',
  everyClass: 'All classes',
  deletedCourse: 'Deleted course',
};

const fr: typeof en = {
  sheets: { class: 'Classes', teacher: 'Enseignants', room: 'Salles', lessons: 'Cours' },
  columns: ['Jour', 'Période', 'Début', 'Fin', 'Durée', 'Classes', 'Matière', 'Groupe', 'Enseignants', 'Salle'],
  lunch: 'Déjeuner',
  everyClass: 'Toutes les classes',
  deletedCourse: 'Cours supprimé',
};

export const HEADINGS = { en, fr };
export type Headings = typeof en;

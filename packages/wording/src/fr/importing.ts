const NOT_A_BACKUP = 'Le fichier n’est pas une sauvegarde ni un fichier d’établissement valide.';

export const importing = {
  inRow: 'Ligne {{row}} : {{text}}',

  tooLarge: 'Le fichier dépasse la limite de {{megabytes}} Mo.',
  tooLargeUnzipped:
    'Décompressé, le classeur dépasse la limite de {{megabytes}} Mo. Enregistrez la seule feuille utile en CSV.',
  tooManyRows: 'Une feuille dépasse la limite de {{most}} lignes.',
  tooManyColumns: 'Une feuille dépasse la limite de {{most}} colonnes.',
  tooManyClasses: 'Le fichier dépasse la limite de {{most}} classes.',
  tooManyRecords: 'Le fichier dépasse la limite de {{most}} enseignants, matières ou salles.',
  tooManyCourses: 'Le fichier dépasse la limite de {{most}} cours.',
  tooManyVersions: 'Le fichier dépasse la limite de {{most}} versions.',
  emptyFile: 'Le fichier est vide.',
  notUtf8:
    'Le fichier n’est pas du texte UTF-8 : ses noms sont illisibles. Dans votre tableur, enregistrez-le en « CSV UTF-8 » ou en .xlsx.',
  otherSpreadsheet:
    'Le fichier n’est pas un classeur .xlsx, ou il a un mot de passe. Enregistrez-le en .xlsx, sans mot de passe.',
  damagedWorkbook: 'Le classeur est abîmé ou tronqué. Ouvrez-le dans votre tableur et enregistrez-le de nouveau.',
  badXml: 'Le XML du fichier est abîmé ou tronqué ({{cause}}).',
  xmlEntities:
    'Le fichier déclare des entités XML, qui ne sont pas lues. Enregistrez-le de nouveau depuis son logiciel.',
  otherXml: 'Le fichier est du XML, mais ne vient pas de FET. Enregistrez un tableau en .xlsx ou en CSV.',
  badJson: 'Le fichier n’est pas du JSON valide. Il est peut-être tronqué.',
  backupMissing: `${NOT_A_BACKUP} {{place}} est absent ou vide.`,
  backupWrongValue: `${NOT_A_BACKUP} {{place}} contient une valeur du mauvais type.`,
  backupTooBig: `${NOT_A_BACKUP} {{place}} doit valoir au plus {{limit}}.`,
  backupTooSmall: `${NOT_A_BACKUP} {{place}} doit valoir au moins {{limit}}.`,
  backupTooLong: `${NOT_A_BACKUP} {{place}} dépasse la longueur maximale de {{limit}}.`,
  backupRepeat: `${NOT_A_BACKUP} {{place}} est identique à celui d’une fiche précédente.`,
  backupUnknownId: `${NOT_A_BACKUP} {{place}} renvoie à une fiche absente du fichier.`,
  backupPartnersDiffer: `${NOT_A_BACKUP} {{place}} ne concorde pas avec un cours qui a lieu en même temps.`,
  backupMisfit: `${NOT_A_BACKUP} {{place}} ne concorde pas avec le reste de sa semaine ou de son cours.`,
  newerBackup: 'La sauvegarde vient d’une version plus récente. Faites la mise à jour et réessayez.',

  classColumnMissing: 'Aucune colonne ne contient les classes. Son titre pourrait être « Classe ».',
  subjectColumnMissing: 'Aucune colonne ne contient les matières. Son titre pourrait être « Matière ».',
  teacherColumnMissing: 'Aucune colonne ne contient les enseignants. Son titre pourrait être « Enseignant ».',
  hoursColumnMissing: 'Aucune colonne ne contient les heures par semaine. Son titre pourrait être « Heures ».',
  columnTwice: 'Les colonnes {{first}} et {{second}} contiennent la même chose. Ignorez l’une des deux.',
  badGrid:
    'Une grille demande des titres, deux colonnes parmi classe, matière et enseignant, et aucune autre colonne d’heures.',
  gridHeadingMissing: 'La colonne {{column}} a des heures, mais pas de titre.',
  noCourses: 'Le fichier ne contient aucun cours.',

  openQuote: 'Un guillemet (") n’est pas fermé, ou est suivi de texte.',
  tooManyCells:
    'Elle a plus de cellules qu’il n’y a de titres. Mettez entre guillemets un nom ou un nombre qui contient le séparateur.',
  noClass: 'Elle n’a pas de classe. Pour un cours sans classe, écrivez un tiret.',
  noSubject: 'Elle n’a pas de matière.',
  noHours: 'Elle n’a pas d’heures.',
  badHours: 'Les heures doivent être un nombre entier de 1 à {{most}}, et non « {{text}} ».',
  badLessons: 'Les séances doivent être des durées de 1 à {{most}}, comme 2+2+1, et non « {{text}} ».',
  lessonsDiffer: 'Le total des séances « {{text}} » diffère des heures, {{hours}}.',
  nameTooLong: '« {{text}} » dépasse {{most}} caractères.',
  garbledName:
    '« {{text}} » a perdu une lettre. Saisissez-le de nouveau et enregistrez le fichier en « CSV UTF-8 » ou en .xlsx.',
  cellError: 'Une cellule contient l’erreur {{text}}.',
  cellDate:
    'Le tableur a changé un nom en date : {{text}}. Mettez la cellule au format texte et saisissez-le de nouveau.',
  togetherDiffers:
    '{{course}} a lieu en même temps que {{other}} : il leur faut les mêmes heures et les mêmes séances.',
  splitNoLongerFits:
    'Les séances longues ou les horaires fixés de {{course}} dans l’établissement n’y tiennent plus. Modifiez-les d’abord.',

  sheetsLeftOut_one: 'La feuille {{list}} n’est pas lue.',
  sheetsLeftOut_other: 'Les feuilles {{list}} ne sont pas lues.',
  columnsLeftOut_one: 'La colonne {{list}} est ignorée.',
  columnsLeftOut_other: 'Les colonnes {{list}} sont ignorées.',
  rowsLeftOut_one: 'La ligne {{list}} ne contient pas de cours et est ignorée.',
  rowsLeftOut_other: 'Les lignes {{list}} ne contiennent pas de cours et sont ignorées.',
  rowsCarried_one: 'La ligne {{list}} a une cellule vide, qui reprend le nom au-dessus.',
  rowsCarried_other: 'Les lignes {{list}} ont une cellule vide, qui reprend le nom au-dessus.',
  rowsRepeated_one: 'La ligne {{list}} répète une ligne précédente et donne un cours de plus.',
  rowsRepeated_other: 'Les lignes {{list}} répètent des lignes précédentes et donnent chacune un cours de plus.',
  rowsWithoutTeacher_one: 'La ligne {{list}} ne nomme pas d’enseignant : son cours n’en a pas.',
  rowsWithoutTeacher_other: 'Les lignes {{list}} ne nomment pas d’enseignant : leurs cours n’en ont pas.',
  rowsAlone_one:
    'La ligne {{list}} ne partage aucune classe avec une autre ligne de même libellé Ensemble : son cours a lieu seul.',
  rowsAlone_other:
    'Les lignes {{list}} ne partagent aucune classe avec une autre ligne de même libellé Ensemble : leurs cours ont lieu seuls.',
  namesDoubted_one: '{{list}} est lu comme un seul nom. Séparez plusieurs noms par +.',
  namesDoubted_other: '{{list}} sont lus chacun comme un seul nom. Séparez plusieurs noms par +.',
  coursesStay_one: '{{count}} cours de l’établissement n’est pas dans le fichier. Il reste tel quel.',
  coursesStay_other: '{{count}} cours de l’établissement ne sont pas dans le fichier. Ils restent tels quels.',

  fetVersion: 'Le fichier vient de FET {{version}}. Seuls ceux de FET 5 et 6 sont lus.',
  fetTooManyDays: 'La semaine ne tient pas : elle a {{days}} jours, pour {{most}} au plus.',
  fetTooManyPeriods:
    'La semaine ne tient pas : une journée a {{periods}} périodes sans ses pauses, pour {{most}} au plus.',
  fetNoWeek: 'La semaine n’a aucune période de cours.',
  fetLessonLength:
    'L’activité {{activity}} ({{subject}}) dure {{duration}} périodes, alors qu’une séance en dure de 1 à {{most}}.',
  fetUnknownName: 'L’activité {{activity}} nomme « {{name}} », qui n’est pas dans le fichier.',
  fetInactive_one: '{{count}} activité est désactivée et n’est pas reprise.',
  fetInactive_other: '{{count}} activités sont désactivées et ne sont pas reprises.',
  fetUnattended_one: '{{count}} activité n’a ni élèves ni enseignants et n’est pas reprise.',
  fetUnattended_other: '{{count}} activités n’ont ni élèves ni enseignants et ne sont pas reprises.',
  fetPaired: '{{count}} séances de sous-groupes sont appariées selon leur durée, pour avoir lieu en même temps.',
  fetSplit_one:
    'Même appariées, les séances de {{list}} ne tiennent pas dans sa semaine : ses sous-groupes deviennent des classes.',
  fetSplit_other:
    'Même appariées, les séances de {{list}} ne tiennent pas dans leur semaine : leurs sous-groupes deviennent des classes.',
  fetRenamed_one: 'Un nom trop long, vide ou semblable à un autre devient {{list}}.',
  fetRenamed_other: 'Des noms trop longs, vides ou semblables à d’autres deviennent {{list}}.',
  fetNoBells: 'Le fichier ne donne pas d’horaires utilisables : les périodes durent une heure à partir de 08h00.',
  fetRuleLeft: 'Règle non reprise : {{rule}} ({{count}})',
  fetWishLeft: 'Souhait non repris : {{rule}} ({{count}})',

  week_one: '{{days}}, {{count}} période par jour',
  week_other: '{{days}}, {{count}} périodes par jour',
  weekWithLunch: '{{week}}, avec le déjeuner en période {{period}}',
  shorterDay: '{{week}} ; {{day}} finit après la période {{period}}',
};

export const template = {
  courses: 'Cours',
  example: 'Exemple',
  headings: 'Classe|Matière|Enseignant|Heures|Salle|Séances|Ensemble|Groupe',
  plain: '5e A|Maths|MA1|4',
  long: '5e A|Sciences|SC1|5|Labo|2+2+1',
  shared: '5e A + 5e B|Musique|MU1 + MU2|1',
  option: '5e A + 5e B|Allemand|AL1|3|||Langues|Allemand',
  otherOption: '5e A + 5e B|Espagnol|ES1|3|||Langues|Espagnol',
  common: 'Toutes les classes|Assemblée|DI1|1',
  meeting: '-|Concertation|MA1 + SC1|1',
};

export const workbook = {
  class: 'Classes',
  teacher: 'Enseignants',
  room: 'Salles',
  lessons: 'Cours',
  headings: 'Jour|Période|Début|Fin|Durée|Classes|Matière|Groupe|Enseignants|Salle',
  lunch: 'Déjeuner',
  everyClass: 'Toutes les classes',
  deletedCourse: 'Cours supprimé',
};

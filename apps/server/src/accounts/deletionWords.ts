import type { Language } from '@school-timetable/api';

type Words = Record<'title' | 'steps' | 'erased' | 'kept' | 'billing' | 'openWeb' | 'ownName', string>;

/** The words of the page that tells how to delete an account without the phone app. */
export const DELETION_WORDS: Record<Language, Words> = {
  en: {
    title: 'Delete your School Timetable account',
    steps:
      'You don’t need the app. Sign in below with your password or by e-mail link, open Settings from the menu, and choose “Delete account and data”.',
    erased: 'Your address, schools, timetables and support messages are erased at once. This cannot be undone.',
    kept: 'The server keeps only a fingerprint of each session, tied to no one, for up to 90 days, so that your devices erase their copies.',
    billing: 'This does not end a Pro subscription. Cancel it in the store where you bought it.',
    openWeb: 'Sign in to delete the account',
    ownName: 'English',
  },
  fr: {
    title: 'Supprimer votre compte Emploi du temps',
    steps:
      'L’application n’est pas nécessaire. Connectez-vous ci-dessous avec votre mot de passe ou un lien reçu par e-mail, ouvrez Réglages dans le menu, puis choisissez «\u00a0Supprimer le compte et les données\u00a0».',
    erased:
      'Votre adresse, vos établissements, vos emplois du temps et vos messages à l’assistance sont effacés aussitôt. Cette action est irréversible.',
    kept: 'Le serveur ne garde qu’une empreinte anonyme de chaque session, 90 jours au plus, pour que vos appareils effacent leur copie.',
    billing: 'Cela ne met pas fin à un abonnement Pro. Résiliez-le dans la boutique où vous l’avez acheté.',
    openWeb: 'Se connecter pour supprimer le compte',
    ownName: 'Français',
  },
};

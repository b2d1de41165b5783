import { type Language, MAGIC_LINK_MINUTES } from '@school-timetable/api';

type Words = Record<'title' | 'openLink' | 'terms' | 'notYou' | 'openApp' | 'openWeb', string>;

/** The words of a magic link's mail and page. */
export const LINK_WORDS: Record<Language, Words> = {
  en: {
    title: 'Sign in to School Timetable',
    openLink: 'Open this link to sign in:',
    terms: `The link works once, for ${MAGIC_LINK_MINUTES} minutes, on the device that asked for it.`,
    notYou: 'If you did not ask for it, ignore this message.',
    openApp: 'Open the app',
    openWeb: 'Continue in this browser',
  },
  fr: {
    title: 'Connexion à Emploi du temps',
    openLink: 'Ouvrez ce lien pour vous connecter\u00a0:',
    terms: `Le lien fonctionne une seule fois, pendant ${MAGIC_LINK_MINUTES} minutes, sur l’appareil qui l’a demandé.`,
    notYou: 'Si vous ne l’avez pas demandé, ignorez ce message.',
    openApp: 'Ouvrir l’application',
    openWeb: 'Continuer dans ce navigateur',
  },
};

import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';

import type { IconName } from '../components/Icon';
import type { Routes } from './routes';

/** The drawer's entries, in order. */
export const SCHOOL_SECTIONS = [
  { name: 'Dashboard', icon: 'dashboard' },
  { name: 'Timetable', icon: 'timetable' },
  { name: 'Generate', icon: 'generate' },
  { name: 'Records', icon: 'class' },
  { name: 'Setup', icon: 'week' },
  { name: 'Versions', icon: 'versions' },
  { name: 'Export', icon: 'share' },
  { name: 'Import', icon: 'import' },
] as const satisfies { name: keyof Routes; icon: IconName }[];

export const ACCOUNT_SECTIONS = [
  { name: 'Schools', icon: 'school' },
  { name: 'Settings', icon: 'settings' },
] as const satisfies { name: keyof Routes; icon: IconName }[];

export type Section = (typeof SCHOOL_SECTIONS | typeof ACCOUNT_SECTIONS)[number]['name'];

export const isSection = (name: string): boolean =>
  [...SCHOOL_SECTIONS, ...ACCOUNT_SECTIONS].some((section) => section.name === name);

const sectionRoute = (name: Section) => ({ name, key: `section-${name}` });

export const isSectionRoute = (route: { key?: string; name: string }): boolean => route.key === `section-${route.name}`;

/** Shows a section with only the home screen behind it, for Back. The stack keeps its key, or a browser's history would not grow. */
export const showSection =
  (name: Section, home: 'Dashboard' | 'Schools' = 'Dashboard') =>
  (stack: NavigationState): NavigationAction => {
    const routes = [...new Set([home, name])].map(sectionRoute);
    // The source tells it from a browser's Back, which would only close a panel that is open.
    return { ...CommonActions.reset({ ...stack, routes, index: routes.length - 1 }), source: stack.key };
  };

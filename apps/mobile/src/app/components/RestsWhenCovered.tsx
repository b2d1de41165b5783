import type { ReactNode } from 'react';

/** A phone leaves a covered screen's layout as it was. */
export const RestsWhenCovered = ({ children }: { children: ReactNode }): ReactNode => children;

import { memo, type ReactNode } from 'react';

type Props = { when: boolean; children: ReactNode };

const Thawed = ({ children }: Props): ReactNode => children;

/** Keeps its children as they were last drawn, for as long as `when` holds. */
export const Frozen = memo(Thawed, (_, next) => next.when);

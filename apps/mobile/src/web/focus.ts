import { useEffect, useState } from 'react';

import { useServices } from '../app/contexts/services';

const CONTROLS = ':is(button, input, select, textarea, a[href], [tabindex="0"]):not(:disabled)';
const COVERED = '[aria-hidden="true"] *';

export const controlsIn = (parent: Element): HTMLElement[] => [...parent.querySelectorAll<HTMLElement>(CONTROLS)];

/** One that is held down, or that ends a composition, closes nothing. */
export const asksToClose = ({ key, repeat, isComposing }: KeyboardEvent): boolean =>
  key === 'Escape' && !repeat && !isComposing;

/** When what had the focus has gone, the keyboard goes on from the page's title. */
export const focusTitle = (): void => {
  if (!document.activeElement?.matches(`body, ${COVERED}`)) return;
  const title = document.querySelector<HTMLElement>(`h1:not(${COVERED})`);
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
};

/** Of all that closed since the last frame, the latest first. */
const openers: HTMLElement[] = [];

/** Unless something else has taken it. A dialog below takes it only to keep it in. */
const giveFocusBack = (): void => {
  for (const opener of openers.splice(0)) {
    const holder = document.activeElement;
    if (holder === document.body || holder?.closest('[aria-modal]')?.contains(opener))
      opener.focus({ preventScroll: true });
  }
  focusTitle();
};

/** When the component goes, the focus returns to what had it before. */
export const useFocusReturn = (): void => {
  const [opener] = useState(() => document.activeElement as HTMLElement);
  const { pacer } = useServices();
  useEffect(
    () => () => {
      openers.unshift(opener);
      void pacer.afterPaint().then(giveFocusBack);
    },
    [opener, pacer],
  );
};

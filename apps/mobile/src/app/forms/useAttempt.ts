import { useContext, useRef, useState } from 'react';

import { useRoutes } from '../navigation/routes';
import { problemOf } from '../stores';
import { ShownStateScope } from '../stores/shownState';
import { problemText } from '../translations/problemText';
import { useTranslation } from '../translations/useTranslation';

/** A save on the device is over sooner, and a spinner would only flicker. */
const BUSY_AFTER_MS = 150;

export type Attempt = {
  /** Resolves to whether the action succeeded. A second call is ignored while one is under way. */
  attempt: (action: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
  /** Why the last one failed, for the `error` of a `Page` or `Sheet`. A free limit opens the paywall instead. */
  error: string | undefined;
};

export const useAttempt = (): Attempt => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const shown = useContext(ShownStateScope);
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  const report = (failure: unknown): false => {
    const problem = problemOf(failure);
    if (problem.kind === 'limit') navigation.navigate('Paywall', { limit: problem.limit });
    else setError(problemText(t, failure));
    return false;
  };
  const attempt: Attempt['attempt'] = async (action) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    // A quick save and the closing of its form are then drawn as one change.
    const release = shown?.hold();
    const spinner = setTimeout(() => {
      release?.();
      setBusy(true);
    }, BUSY_AFTER_MS);
    setError(undefined);
    const succeeded = await new Promise((resolve) => resolve(action())).then(() => true, report);
    isRunning.current = false;
    clearTimeout(spinner);
    release?.();
    setBusy(false);
    return succeeded;
  };
  return { attempt, busy, error };
};

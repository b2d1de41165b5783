import { useEffect } from 'react';

/** Has the browser ask before a reload, a closed tab or a Back that leaves the app. */
export const useCloseGuard = (hasChanges: boolean): void =>
  useEffect(() => {
    if (!hasChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);

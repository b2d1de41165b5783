/** Asks before the app is closed with unsaved changes. Only a browser lets an app do so. */
export const useCloseGuard: (hasChanges: boolean) => void = () => {};

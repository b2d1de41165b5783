/** A timer would wait for the next frame. React Native runs an idle callback as soon as nothing else is queued. */
export const nextTurn = (): Promise<void> => new Promise((resolve) => requestIdleCallback(() => resolve()));

/** What the running app shares its storage with, and hears from the system. */
export type Surroundings = {
  /** Runs `work` while no other work of that name runs, in this tab or another. */
  exclusively: <Result>(name: 'storage' | 'sync', work: () => Promise<Result>) => Promise<Result>;
  announceWrite: () => void;
  /** Each of these returns the function that stops listening. */
  onWriteElsewhere: (listener: () => void) => () => void;
  /** The app came to the foreground, or the network changed. */
  onWake: (listener: () => void) => () => void;
};

/** `faulty` is an answer about the school or the timetable. `failed` means that there is no answer. */
export const EXIT = { faulty: 1, failed: 2 } as const;

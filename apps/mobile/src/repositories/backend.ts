import type { CallInput, CallName, CallReply } from '@school-timetable/api';

/**
 * Makes one call. It rejects with the problem `refused` when the server says no, and `offline` without an answer.
 * A school that this release cannot read gives `needsNewerApp`.
 */
export type Backend = <Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  token?: string,
) => Promise<CallReply<Name>>;

import type {
  CallInput,
  CallReply,
  Change,
  Session,
  SyncedRecord,
  SyncedType,
  WriteResult,
} from '@school-timetable/api';

import type { TestClient } from './client';
import { sample } from './samples';

export type SchoolOwner = Session & {
  school: SyncedRecord<'school'>;
  put: (type: SyncedType, record: { id: string }) => Promise<CallReply<'putRecord'>>;
  /** Writes a new sample record in the school, and gives it as it was sent. */
  add: <Type extends SyncedType>(type: Type, changes?: object) => Promise<SyncedRecord<Type>>;
  remove: (deletion: CallInput<'deleteRecord'>) => Promise<unknown>;
  /** Many writes to the school in one call. */
  write: (writes: CallInput<'writeRecords'>['writes']) => Promise<WriteResult[]>;
  /** Every page since the cursor. */
  pull: (since?: string) => Promise<{ changes: Change[]; cursor: string }>;
  /** The record as another device would get it. */
  stored: (id: string) => Promise<SyncedRecord | null | undefined>;
};

export const pullSchool = async (
  client: TestClient,
  token: string,
  id: string,
  since = '',
): ReturnType<SchoolOwner['pull']> => {
  const { changes, cursor, more } = await client.call('listChanges', { id, since }, token);
  if (!more) return { changes, cursor };
  const rest = await pullSchool(client, token, id, cursor);
  return { changes: [...changes, ...rest.changes], cursor: rest.cursor };
};

/** A new account with one school. */
export const signUpOwner = async (client: TestClient, plan?: 'month' | 'year'): Promise<SchoolOwner> => {
  const session = await client.signUp();
  const { token } = session;
  if (plan) await client.call('verifyReceipt', { store: 'local', plan }, token);
  const school = await client.call('createSchool', sample('school'), token);
  const put: SchoolOwner['put'] = (type, record) => client.call('putRecord', { type, ...record }, token);
  const pull: SchoolOwner['pull'] = (since) => pullSchool(client, token, school.id, since);
  return {
    ...session,
    school,
    put,
    pull,
    add: async (type, changes) => {
      const record = sample(type, { ...(type !== 'school' && { schoolId: school.id }), ...changes });
      await put(type, record);
      return record;
    },
    write: async (writes) => (await client.call('writeRecords', { id: school.id, writes }, token)).results,
    remove: (deletion) => client.call('deleteRecord', deletion, token),
    stored: async (id) => (await pull()).changes.find((change) => change.id === id)?.record,
  };
};

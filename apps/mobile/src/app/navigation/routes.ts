import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LimitedType } from '@school-timetable/api';
import type { Cell, HolderType, RecordRef } from '@school-timetable/timetable';

export const NAMED_TYPES = ['class', 'teacher', 'subject', 'room'] as const;
export type NamedType = (typeof NAMED_TYPES)[number];

/** Every screen and what it takes. They share one stack, so going back always retraces the user's steps. */
export type Routes = {
  SignIn: undefined;
  Schools: undefined;
  Dashboard: undefined;
  Setup: undefined;
  /** `form` opens the form of the record with that id, or an empty one for 'new'. */
  Records: { type: NamedType; form?: string } | undefined;
  Teacher: { id: string };
  Curriculum: { classId: string; form?: string };
  Allocation: { form?: string } | undefined;
  Import: undefined;
  Generate: undefined;
  /** The active version, or that of `versionId`. `cell` is picked out in `view`, and `note` says why. */
  Timetable:
    | {
        versionId?: string;
        view?: RecordRef<HolderType>;
        cell?: Cell | null;
        note?: string;
        sheet?: 'problems' | 'report' | 'improve';
      }
    | undefined;
  /** From the first to the second. By default, the active version is the second and the newest other one the first. */
  Compare: { versionIds?: [string, string] } | undefined;
  Versions: undefined;
  Export: undefined;
  Paywall: { limit?: LimitedType; feature?: 'export' | 'lock' | 'support' } | undefined;
  Settings: undefined;
};

export const NEW_RECORD = 'new';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = (): NativeStackNavigationProp<Routes> => useNavigation<NativeStackNavigationProp<Routes>>();

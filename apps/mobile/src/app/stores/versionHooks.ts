import { isStale, type TimetableVersion } from '@school-timetable/timetable';

import { problemOf } from '../../repositories/problem';
import type { GeneratedTimetable } from '../../usecases/createVersionActions';
import { type VersionData, versionDataOf } from '../../usecases/views/versionData';
import { confirm } from '../components/confirm';
import { useServices } from '../contexts/services';
import { useTranslation } from '../translations/useTranslation';
import { useActiveVersion, useGenerationTarget, useSchoolData } from './schoolHooks';

/** What a version shows, scores and prints by: its own copy while it is locked, and otherwise today's data. */
export const useVersionData = (version: TimetableVersion | null | undefined): VersionData =>
  versionDataOf(version, useSchoolData());

/** The version that generating would replace, if any. */
export const useVersionToReplace = (): TimetableVersion | null => {
  const active = useActiveVersion();
  return useGenerationTarget().kind === 'replace' ? active : null;
};

/** Gives the id that it was saved under, or null when the user chose to keep the version that it would have replaced. */
type SaveGenerated = (timetable: Omit<GeneratedTimetable, 'nameFor'>) => Promise<string | null>;

/** Saves a generated timetable, after asking if that replaces a better version, or one that the user wasn't told of. */
export const useSaveGenerated = (): SaveGenerated => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const nameFor = (number: number): string => t('generate.versionName', { number });

  const save: SaveGenerated = (timetable) =>
    versions.saveGenerated({ ...timetable, nameFor }).catch(async (error: unknown) => {
      const problem = problemOf(error);
      if (problem.kind !== 'wouldReplace') throw error;
      const { version, isUnannounced, hasHandEdits, worse } = problem;
      const reasons = [
        isUnannounced && t('versions.replaceUnannounced'),
        worse && worse.before !== worse.after && t('versions.replaceScores', worse),
        worse && worse.before === worse.after && t('versions.replaceComfort', { score: worse.after }),
        hasHandEdits && t('versions.replaceEdited'),
      ];
      const isAgreed = await confirm({
        title: t('versions.replaceTitle', { name: version.name }),
        message: reasons.filter(Boolean).join(' '),
        action: t('versions.replace'),
        cancel: t('versions.keep'),
        destructive: true,
      });
      return isAgreed ? save({ ...timetable, replacing: version, evenIfWorse: true }) : null;
    });
  return save;
};

/** Unlocks a version, after asking if that can't be taken back. */
export const useUnlock = (): ((version: TimetableVersion) => Promise<void>) => {
  const { t } = useTranslation();
  const { versions, state } = useServices();
  return async (version) => {
    const { open, entitlement } = state.getState();
    const losesCopy = open && (versionDataOf(version, open.data).differs || isStale(version, open.data.school));
    const reasons = [losesCopy && t('versions.unlockToToday'), !entitlement.isPro && t('versions.unlockWithoutPro')];
    const message = reasons.filter(Boolean).join(' ');
    const title = t('versions.unlockTitle', { name: version.name });
    if (!message || (await confirm({ title, message, action: t('versions.unlockAction') })))
      await versions.unlock(version.id);
  };
};

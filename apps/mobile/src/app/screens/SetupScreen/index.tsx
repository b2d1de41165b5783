import {
  isSameWeek,
  periodTimes,
  type School,
  schoolSchema,
  usableCells,
  weekSchema,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { confirm } from '../../components/confirm';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { WeekGrid } from '../../components/WeekGrid';
import { Words } from '../../components/Words';
import { FormText } from '../../forms/FormFields';
import { faultsOf, resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useCheckedForm, useTyped } from '../../forms/useCheckedForm';
import type { ScreenProps } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useLimitGuard } from '../../navigation/useLimitGuard';
import { SyncNotice } from '../../records/SyncNotice';
import { useOncePainted, useOpenSchoolId, useSchoolData, useServices, useVersions } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { DuplicateSheet } from './DuplicateSheet';
import { readSchool, type TypedSchool, typedSchoolOf, untouched } from './typedSchool';
import { WeekFields } from './WeekFields';

const PREVIEW_ROW_HEIGHT = 30;
const FOLDED_FIELDS = ['lunchMinutes', 'breaks', 'ownTimes', 'otherBells'];
const resolver = resolverFor(schoolSchema, readSchool);

/** Typing the name, or saving, makes a new week that is equal to the last. */
const Preview = memo(WeekGrid, isEqual);

export const SetupScreen = ({ navigation }: ScreenProps<'Setup'>): ReactElement => {
  const { t } = useTranslation();
  const { schools } = useServices();
  const id = useOpenSchoolId() ?? '';
  const { school, requirements } = useSchoolData();
  const versions = useVersions();
  const { attempt, busy, error } = useAttempt();
  const guard = useLimitGuard('school');
  const [isDuplicating, setIsDuplicating] = useState(false);
  // The form answers the tap, and what lies under it follows a frame later.
  const isPainted = useOncePainted(true, false);
  const [opened] = useState(() => ({ school, typed: typedSchoolOf(school) }));
  const form = useCheckedForm<TypedSchool, School>({
    defaultValues: opened.typed,
    // Given from the start, these would draw the form twice.
    values: school === opened.school ? undefined : typedSchoolOf(school),
    resetOptions: { keepDirtyValues: true },
    resolver,
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const fields = useTyped(form);
  const week = useMemo(() => readSchool(fields.typed), [fields.typed]);
  const { data: preview, error: faults } = useMemo(() => weekSchema.safeParse(week, { reportInput: true }), [week]);

  const letGo = useLeaveGuard(isDirty);
  const save = form.handleSubmit((checked) =>
    attempt(async () => {
      await schools.save(checked, untouched(school));
      letGo();
      navigation.dispatch(showSection('Dashboard'));
    }),
  );
  const remove = async (): Promise<void> => {
    const title = t('records.deleteTitle', { name: school.name });
    if (await confirm({ title, message: t('setup.deleteMessage'), action: t('common.delete'), destructive: true })) {
      await attempt(() => schools.remove(id));
    }
  };

  return (
    <Page
      title={t('sections.Setup')}
      scrolls
      error={error}
      action={<IconButton icon="delete" tone="muted" label={t('setup.delete')} onPress={remove} />}
      footer={
        <>
          {versions.length > 0 && preview && !isSameWeek(preview, school) && (
            <Words size="small" tone="warning">
              {t('setup.makesStale')}
            </Words>
          )}
          <View style={styles.foot}>
            <View aria-live="polite" style={styles.slots}>
              <Words bold>{t('setup.slots', { count: usableCells(week).length })}</Words>
              <Words size="small" tone={preview ? 'muted' : 'danger'}>
                {preview
                  ? t('setup.dayRuns', {
                      start: periodTimes(preview, 1).start,
                      end: periodTimes(preview, preview.periodsPerDay).end,
                    })
                  : Object.values(faultsOf(faults))[0]}
              </Words>
            </View>
            <ActionButton kind="main" label={t('common.save')} busy={busy} onPress={save} style={styles.save} />
          </View>
        </>
      }
    >
      <SyncNotice type="school" id={id} />
      <View style={styles.form}>
        <FormText control={control} name="name" label={t('schools.name')} />
        <WeekFields {...fields} week={week} hasFoldedFault={FOLDED_FIELDS.some((field) => field in errors)} />
      </View>
      {preview ? (
        isPainted && <Preview week={preview} rowHeight={PREVIEW_ROW_HEIGHT} />
      ) : (
        <Words tone="muted" centered style={{ minHeight: week.periodsPerDay * PREVIEW_ROW_HEIGHT }}>
          {t('setup.noPreview')}
        </Words>
      )}
      {isPainted && requirements.length > 0 && (
        <ActionButton
          icon="copy"
          label={t('setup.duplicate')}
          disabled={isDirty}
          onPress={() => guard(() => setIsDuplicating(true))}
          style={styles.duplicate}
        />
      )}
      {isDuplicating && <DuplicateSheet onClose={() => setIsDuplicating(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  form: { paddingHorizontal: MARGIN, paddingVertical: 16, gap: 16 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  duplicate: { margin: MARGIN, marginBottom: 0 },
  slots: { flex: 1 },
  save: { minWidth: 110 },
});

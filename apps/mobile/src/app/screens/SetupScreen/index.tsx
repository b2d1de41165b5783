import { isSameWeek, type School, schoolSchema, usableCells } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { confirm } from '../../components/confirm';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { WeekGrid } from '../../components/WeekGrid';
import { Words } from '../../components/Words';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import type { ScreenProps } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { SyncNotice } from '../../records/SyncNotice';
import { useOpenSchool, useSchoolData, useServices, useVersions } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { previewOf, readSchool, type TypedSchool, typedSchoolOf } from './typedSchool';
import { WeekFields } from './WeekFields';

const PREVIEW_ROW_HEIGHT = 30;
const resolver = resolverFor(schoolSchema, readSchool);

export const SetupScreen = ({ navigation }: ScreenProps<'Setup'>): ReactElement => {
  const { t } = useTranslation();
  const { schools } = useServices();
  const id = useOpenSchool()?.id ?? '';
  const { school } = useSchoolData();
  const versions = useVersions();
  const { attempt, busy, error } = useAttempt();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<TypedSchool, unknown, School>({
    values: typedSchoolOf(school),
    resetOptions: { keepDirtyValues: true },
    resolver,
  });
  const { control, formState } = form;
  const week = previewOf(useWatch({ control }) as TypedSchool, school);

  useLeaveGuard(formState.isDirty && !isSaved);
  // Leaves only once the guard has let go.
  useEffect(() => {
    if (isSaved) navigation.dispatch(showSection('Dashboard'));
  }, [isSaved, navigation]);

  const save = form.handleSubmit(async (checked) => setIsSaved(await attempt(() => schools.save(checked))));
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
          {versions.length > 0 && !isSameWeek(week, school) && (
            <Words size="small" tone="warning">
              {t('setup.makesStale')}
            </Words>
          )}
          <View style={styles.foot}>
            <Words aria-live="polite" bold style={styles.slots}>
              {t('setup.slots', { count: usableCells(week).length })}
            </Words>
            <ActionButton kind="main" label={t('common.save')} busy={busy} onPress={save} style={styles.save} />
          </View>
        </>
      }
    >
      <SyncNotice type="school" id={id} />
      <View style={styles.form}>
        <FormText control={control} name="name" label={t('schools.name')} />
        <WeekFields form={form} week={week} />
      </View>
      {week.days.length > 0 && <WeekGrid week={week} rowHeight={PREVIEW_ROW_HEIGHT} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  form: { paddingHorizontal: MARGIN, paddingVertical: 16, gap: 16 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  slots: { flex: 1 },
  save: { minWidth: 110 },
});

import { usableCells } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { LongList } from '../../components/LongList';
import { LostWork } from '../../components/LostWork';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { Waiting } from '../../components/Waiting';
import { FormText } from '../../forms/FormFields';
import { useAttempt } from '../../forms/useAttempt';
import type { ScreenProps } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useLimitGuard } from '../../navigation/useLimitGuard';
import { SyncedRow } from '../../records/SyncedRow';
import { useOpenSchoolId, useSchools, useServices, useSyncStatus } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { useNewSchool } from './useNewSchool';

export const SchoolsScreen = ({ navigation }: ScreenProps<'Schools'>): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const schools = useSchools();
  const openId = useOpenSchoolId();
  const { phase, hasPulled } = useSyncStatus();
  const guard = useLimitGuard('school');
  const opening = useAttempt();
  const { form, create, busy, error } = useNewSchool();
  const [isAdding, setIsAdding] = useState(false);
  const { isDirty } = form.formState;

  const open = async (id: string): Promise<void> => {
    if (await opening.attempt(() => services.schools.open(id))) navigation.dispatch(showSection('Dashboard'));
  };
  const stopAdding = (): void => {
    setIsAdding(false);
    form.reset();
  };
  const nameField = (
    <FormText
      control={form.control}
      name="name"
      label={t('schools.name')}
      autoFocus={isAdding}
      onSubmitEditing={create}
    />
  );
  const deletedSchools = <LostWork only={({ schoolId }) => !schools.some(({ id }) => id === schoolId)} />;

  if (schools.length === 0) {
    return (
      <Page title={t('sections.Schools')} error={error}>
        {deletedSchools}
        {!hasPulled && (phase === 'syncing' || phase === 'idle') ? (
          <Waiting message={t('common.loading')} />
        ) : !hasPulled || phase === 'needsNewerApp' ? (
          <NothingYet
            icon="school"
            title={t('sync.notLoaded')}
            hint={t(phase === 'needsNewerApp' ? 'problems.needsNewerApp' : 'sync.notLoadedHint')}
          >
            <ActionButton
              kind="main"
              label={t('common.retry')}
              busy={opening.busy}
              onPress={() => opening.attempt(services.sync.now)}
            />
          </NothingYet>
        ) : (
          <NothingYet icon="school" title={t('schools.first')} hint={t('schools.firstHint')}>
            <View style={styles.firstForm}>
              {nameField}
              <ActionButton kind="main" label={t('schools.create')} busy={busy} onPress={create} />
            </View>
          </NothingYet>
        )}
      </Page>
    );
  }
  return (
    <Page
      title={t('sections.Schools')}
      error={opening.error}
      action={
        <IconButton icon="add" tone="accent" label={t('schools.add')} onPress={() => guard(() => setIsAdding(true))} />
      }
    >
      <LongList
        keyOf={({ id }) => id}
        items={schools}
        header={deletedSchools}
        renderRow={(school) => (
          <SyncedRow
            type="school"
            id={school.id}
            icon="school"
            title={school.name}
            detail={t('schools.week', { count: school.days.length, slots: usableCells(school).length })}
            selected={school.id === openId}
            leadsOn
            onPress={() => open(school.id)}
          />
        )}
      />
      {isAdding && (
        <Sheet title={t('schools.new')} onSave={create} onClose={stopAdding} hasChanges={isDirty} {...{ busy, error }}>
          {nameField}
        </Sheet>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ firstForm: { width: '100%', maxWidth: 360, gap: 20 } });

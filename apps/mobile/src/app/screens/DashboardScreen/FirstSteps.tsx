import type { SchoolClass } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { NEW_RECORD, useRoutes } from '../../navigation/routes';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';

type Props = { firstClass: SchoolClass | undefined; hasCourses: boolean };

/** The way to a first timetable, with what is done ticked off. */
export const FirstSteps = ({ firstClass, hasCourses }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const step = (name: 'class' | 'subject' | 'generate', isDone: boolean): ReactElement => (
    <ListRow
      icon={isDone ? 'check' : name}
      tone={isDone ? 'accent' : undefined}
      title={t(`dashboard.steps.${name}`)}
      detail={isDone ? undefined : t(`dashboard.steps.${name}Hint`)}
    />
  );
  const next = firstClass
    ? {
        label: t('dashboard.addCourses', { name: firstClass.name }),
        onPress: () => navigation.navigate('Curriculum', { classId: firstClass.id, form: NEW_RECORD }),
      }
    : {
        label: t('records.class.addFirst'),
        onPress: () => navigation.navigate('Records', { type: 'class', form: NEW_RECORD }),
      };
  return (
    <>
      <SectionTitle>{t('dashboard.steps.title')}</SectionTitle>
      {!hasCourses && (
        <ListRow
          icon="import"
          tone="accent"
          title={t('importing.firstStep')}
          detail={t('importing.firstStepHint')}
          leadsOn
          onPress={() => navigation.navigate('Import')}
        />
      )}
      {step('class', firstClass !== undefined)}
      {step('subject', hasCourses)}
      {step('generate', false)}
      {!hasCourses && (
        <View style={styles.next}>
          <ActionButton kind="main" icon="add" {...next} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ next: { paddingHorizontal: MARGIN, paddingTop: 16 } });

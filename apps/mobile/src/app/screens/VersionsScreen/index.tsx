import { MAX_VERSIONS } from '@school-timetable/api';
import type { TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { LongList } from '../../components/LongList';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { useAttempt } from '../../forms/useAttempt';
import type { ScreenProps } from '../../navigation/routes';
import { useEntitlement, useServices, useUnlock, useVersions } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { NoTimetable } from './NoTimetable';
import { VersionMenu } from './VersionMenu';
import { VersionRow } from './VersionRow';

export const VersionsScreen = ({ navigation }: ScreenProps<'Versions'>): ReactElement => {
  const { t } = useTranslation();
  const { versions: actions } = useServices();
  const unlock = useUnlock();
  const versions = useVersions();
  const { isPro } = useEntitlement();
  const { attempt, error } = useAttempt();
  const [openId, setOpenId] = useState<string>();
  const open = versions.find(({ id }) => id === openId);

  const lockOf = (version: TimetableVersion): ReactElement =>
    version.status === 'locked' ? (
      <IconButton
        icon="lock"
        tone="accent"
        label={t('versions.unlock', { name: version.name })}
        onPress={() => attempt(() => unlock(version))}
      />
    ) : (
      <IconButton
        icon="unlock"
        tone="muted"
        label={t('versions.lock', { name: version.name })}
        onPress={() =>
          isPro ? attempt(() => actions.lock(version.id)) : navigation.navigate('Paywall', { feature: 'lock' })
        }
      />
    );

  return (
    <Page title={t('sections.Versions')} error={error}>
      {!isPro && (
        <Banner
          tone="accent"
          icon="star"
          message={t('versions.withPro', { limit: MAX_VERSIONS })}
          action={{ label: t('paywall.get'), onPress: () => navigation.navigate('Paywall', { limit: 'version' }) }}
        />
      )}
      {versions.length === 0 ? (
        <NoTimetable icon="versions" hint={t('versions.noneHint')} />
      ) : (
        <LongList
          items={versions}
          keyOf={({ id }) => id}
          renderRow={(item) => (
            <VersionRow version={item} onPress={() => setOpenId(item.id)} accessory={lockOf(item)} />
          )}
          footer={
            <Words size="hint" tone="muted" style={styles.note}>
              {isPro && `${t('versions.kept', { count: versions.length, limit: MAX_VERSIONS })} `}
              {t('versions.activeHint')}
            </Words>
          }
        />
      )}
      {open && <VersionMenu version={open} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ note: { padding: MARGIN } });

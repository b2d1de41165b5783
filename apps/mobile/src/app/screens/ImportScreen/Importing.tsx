import { FREE_LIMITS } from '@school-timetable/api';
import type { Backup, Layout, Outcome } from '@school-timetable/exchange';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exchange } from '../../../repositories/files';
import { limitPassed } from '../../../usecases/createImports';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { CheckRow } from '../../components/CheckRow';
import { ListRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { useAttempt } from '../../forms/useAttempt';
import { useRoutes } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useEntitlement, useServices } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { ColumnsSheet } from './ColumnsSheet';
import { Preview } from './Preview';
import type { Content } from './Start';
import { useBackup } from './useBackup';
import { usePlan } from './usePlan';

type Props = { exchange: Exchange; content: Content; onLeave: () => void };

const changesAnything = ({ school, changes, newVersions }: Outcome): boolean =>
  school !== null || [newVersions, ...Object.values(changes)].some(({ length }) => length > 0);

/** From reading a file to applying it. */
export const Importing = ({ exchange, content, onLeave }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { imports } = useServices();
  const { isPro } = useEntitlement();
  const { attempt, busy, error } = useAttempt();
  const [layout, setLayout] = useState<Layout>();
  const [leavesVersions, setLeavesVersions] = useState(false);
  const [isSettingColumns, setIsSettingColumns] = useState(false);
  // The import's own changes must not start another preview.
  const [appliedTo, setAppliedTo] = useState<Backup>();
  const today = useBackup();
  const into = appliedTo ?? today;
  const { source, plan, percent, isUnreadable } = usePlan(exchange, content, { into, layout, leavesVersions });

  const name = typeof content === 'string' ? t('importing.pasted') : content.name;
  const cancel = (
    <ActionButton kind="bare" tone="plain" label={t('common.cancel')} disabled={!!appliedTo} onPress={onLeave} />
  );
  if (!plan) {
    return (
      <Page title={t('sections.Import')} error={isUnreadable ? t('importing.unreadable') : undefined} footer={cancel}>
        {!isUnreadable && (
          <View style={styles.middle}>
            <Words centered>{t('importing.reading', { name })}</Words>
            <Meter label={t('importing.progress')} value={percent} max={100} />
          </View>
        )}
      </Page>
    );
  }

  const outcome = plan.faults.length === 0 && plan.outcome && changesAnything(plan.outcome) ? plan.outcome : null;
  const limit = outcome && !isPro && limitPassed(outcome, false);
  const apply = async (): Promise<void> => {
    setAppliedTo(into);
    if (await attempt(() => imports.apply(outcome!, into.data.school))) navigation.dispatch(showSection('Dashboard'));
    else setAppliedTo(undefined);
  };
  const sheets = source?.kind === 'sheets' ? source.sheets : null;
  const footer = outcome ? (
    <>
      <ActionButton kind="main" label={t('importing.apply')} busy={busy} disabled={!!appliedTo} onPress={apply} />
      {cancel}
    </>
  ) : (
    <>
      {sheets && plan.faults.some(exchange.isAboutColumns) && (
        <ActionButton kind="main" label={t('importing.setColumns')} onPress={() => setIsSettingColumns(true)} />
      )}
      <ActionButton label={t('importing.again')} onPress={onLeave} />
    </>
  );
  const hasVersions = source?.kind === 'school' && !!source.backup?.versions.length;

  return (
    <Page title={t('importing.preview')} error={error} footer={footer}>
      {plan.faults.length > 0 && (
        <Banner tone="danger" message={t('importing.faults', { count: plan.faults.length })} />
      )}
      {plan.faults.length === 0 && !outcome && (
        <Banner tone="accent" icon="check" message={t('importing.nothingNew')} />
      )}
      {limit && (
        <Banner
          icon="star"
          message={t('importing.needsPro', { limit: t(`paywall.limits.${limit}`, { limit: FREE_LIMITS[limit] }) })}
        />
      )}
      <Preview exchange={exchange} plan={plan} schoolName={into.data.school.name}>
        <ListRow
          icon="import"
          title={name}
          value={sheets ? t('importing.columns') : undefined}
          valueTone="accent"
          leadsOn={!!sheets}
          onPress={sheets ? () => setIsSettingColumns(true) : undefined}
        />
        {hasVersions && (
          <View style={styles.choice}>
            <CheckRow
              label={t('importing.withVersions')}
              checked={!leavesVersions}
              onChange={(isOn) => setLeavesVersions(!isOn)}
            />
          </View>
        )}
      </Preview>
      {sheets && isSettingColumns && (
        <ColumnsSheet
          exchange={exchange}
          sheets={sheets}
          layout={layout}
          onSave={setLayout}
          onClose={() => setIsSettingColumns(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', gap: 14, padding: 32 },
  choice: { paddingHorizontal: MARGIN, paddingTop: 8 },
});

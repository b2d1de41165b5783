import { inspect, type TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { HandOver } from '../../../repositories/sharing';
import { Banner } from '../../components/Banner';
import { confirm } from '../../components/confirm';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { PickerField } from '../../components/PickerField';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useRoutes } from '../../navigation/routes';
import { useEntitlement, useSchoolData } from '../../stores';
import { MARGIN, READABLE_WIDTH } from '../../styles/metrics';
import { CaptureStage } from './CaptureStage';
import { ExportFooter } from './ExportFooter';
import { Preview } from './Preview';
import { useExportChoice } from './useExportChoice';
import { usePdfExport } from './usePdfExport';

const OWNER_TYPES = ['class', 'teacher'] as const;

export const VersionExport = ({ version }: { version: TimetableVersion }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const data = useSchoolData();
  const { isPro } = useEntitlement();
  const { type, chooseType, scopeField, fileField, file, chooseNextFile } = useExportChoice(version);
  const { state, run, cancel } = usePdfExport();
  const [lastTry, setLastTry] = useState<{ handOver: HandOver; conflicts: number }>();
  const [exported, setExported] = useState<string>();
  const hasPages = file.pages.length > 0;

  const exportBy = async (handOver: HandOver): Promise<void> => {
    if (!isPro) return navigation.navigate('Paywall', { feature: 'export' });
    const conflicts = inspect(data, version.lessons).conflicts.length;
    const question = {
      title: t('pdf.conflictsTitle', { count: conflicts }),
      message: t('pdf.conflictsHint'),
      action: t('pdf.exportAnyway'),
    };
    // A retry or the next file does not ask again.
    if (conflicts > (lastTry?.conflicts ?? 0) && !(await confirm(question))) return;
    setLastTry({ handOver, conflicts });
    setExported(undefined);
    if (!(await run({ ...file, handOver }))) return;
    setExported(file.name);
    if (fileField) chooseNextFile();
  };

  return (
    <Page
      title={t('sections.Export')}
      footer={hasPages && <ExportFooter state={state} onExport={exportBy} onCancel={cancel} />}
    >
      {!isPro && <Banner tone="accent" icon="star" message={t('pdf.previewOnly')} />}
      {state.phase === 'failed' && lastTry && (
        <Banner
          tone="danger"
          message={t('pdf.failed')}
          action={{ label: t('common.retry'), onPress: () => exportBy(lastTry.handOver) }}
        />
      )}
      {exported && <Banner tone="accent" icon="check" message={t('pdf.exported', { name: exported })} />}
      <UnderlinedTabs
        tabs={OWNER_TYPES.map((value) => ({ value, label: t(`records.${value}.all`) }))}
        value={type}
        onChange={chooseType}
      />
      {hasPages ? (
        <ScrollView>
          <View style={styles.choices}>
            <PickerField {...scopeField} hint={t('pdf.ofVersion', { name: version.name })} />
            {fileField && <PickerField {...fileField} />}
            <Preview key={file.name} pages={file.pages} />
          </View>
        </ScrollView>
      ) : (
        <NothingYet icon={type} title={t('pdf.nothing')} hint={t('pdf.nothingHint')} />
      )}
      {state.phase === 'working' && state.staged && <CaptureStage key={state.done} {...state.staged} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  choices: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH, padding: MARGIN, gap: MARGIN },
});

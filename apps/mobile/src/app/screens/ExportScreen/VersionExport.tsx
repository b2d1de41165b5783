import { LIST_OF, type TimetableVersion } from '@school-timetable/timetable';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { HandOver } from '../../../repositories/sharing';
import { Banner } from '../../components/Banner';
import { confirm } from '../../components/confirm';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { Waiting } from '../../components/Waiting';
import { Words } from '../../components/Words';
import { useRoutes } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useEntitlement, useSchoolData, useVersionData } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { CaptureStage } from './CaptureStage';
import { doubtsAbout } from './doubtsAbout';
import { ExportFooter } from './ExportFooter';
import { FormatChoice } from './FormatChoice';
import { Preview } from './Preview';
import { ScopeField } from './ScopeField';
import { type Choice, useBatches } from './useBatches';
import { type Batch, useExportRun } from './useExportRun';

const TYPES = ['class', 'teacher', 'room'] as const;
const LONGEST_DATE = 40;

const pagesOf = (batch: Batch | undefined) => batch?.pdfs?.flatMap(({ pages }) => pages) ?? [];

export const VersionExport = ({ version }: { version: TimetableVersion }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const today = useSchoolData().school;
  const { data, differs } = useVersionData(version);
  const { isPro } = useEntitlement();
  const [choice, setChoice] = useState<Choice>({ format: 'pages', type: 'class', ids: [] });
  // A place among the batches holds only for the choice that it was reached in.
  const [place, setPlace] = useState<{ choice: Choice; index: number }>();
  const [validFrom, setValidFrom] = useState('');
  const [lastTry, setLastTry] = useState<{ handOver: HandOver; doubts: string; isSheet: boolean }>();
  const [news, setNews] = useState<string>();
  const { state, run, cancel } = useExportRun();
  useLeaveGuard(state.phase === 'working', () =>
    confirm({ title: t('pdf.leaveTitle'), action: t('pdf.leave'), cancel: t('pdf.stay'), destructive: true }),
  );

  const { format, type, ids } = choice;
  const isSheet = format === 'xlsx';
  const isEmpty = !isSheet && data[LIST_OF[type]].length === 0;
  const batches = useBatches(data, version, choice);
  const index = place?.choice === choice && batches?.[place.index] ? place.index : 0;
  const batch = batches?.[index];
  const source = { data, version, type, validFrom: validFrom.trim() };
  const previewed = useDeferredValue({ name: batch?.name, source, pages: pagesOf(batch) });

  const exportBy = async (handOver: HandOver): Promise<void> => {
    if (!isPro) return navigation.navigate('Paywall', { feature: 'export' });
    if (!batch) return;
    const question = doubtsAbout(t, version, data, today);
    const doubts = JSON.stringify([version.id, question]);
    // A retry or the next file does not ask again.
    if (question && doubts !== lastTry?.doubts && !(await confirm(question))) return;
    setLastTry({ handOver, doubts, isSheet });
    setNews(undefined);
    const outcome = await run(source, batch, handOver);
    if (outcome === null || outcome === 'cancelled') return;
    const count = batch.pdfs?.length ?? 1;
    const name = `${batch.pdfs?.[0]?.name ?? batch.name}.${isSheet ? 'xlsx' : 'pdf'}`;
    if (outcome === 'done') setNews(t('pdf.exported', { count, name }));
    if (batches[index + 1]) setPlace((now) => (now === place ? { choice, index: index + 1 } : now));
  };

  const batchChoices = (batches ?? []).map((each, i, all) => ({
    value: String(i),
    label: t('pdf.fileRange', {
      place: t('pdf.fileOf', { file: i + 1, files: all.length }),
      first: pagesOf(each)[0]?.title,
      last: pagesOf(each).at(-1)?.title,
    }),
  }));

  return (
    <Page
      title={t('sections.Export')}
      footer={!isEmpty && <ExportFooter state={state} disabled={!batch} onExport={exportBy} onCancel={cancel} />}
    >
      {!isPro && <Banner tone="accent" icon="star" message={t('pdf.previewOnly')} />}
      {differs && <Banner icon="lock" message={t('versions.differs')} />}
      {state.phase === 'failed' && lastTry && (
        <Banner
          tone="danger"
          message={t(lastTry.isSheet ? 'pdf.sheetFailed' : 'pdf.failed')}
          action={{ label: t('common.retry'), onPress: () => exportBy(lastTry.handOver) }}
        />
      )}
      {news && <Banner tone="accent" icon="check" message={news} />}
      <UnderlinedTabs
        tabs={TYPES.map((value) => ({ value, label: t(`records.${value}.all`) }))}
        value={type}
        onChange={(chosen) => setChoice({ format, type: chosen, ids: [] })}
      />
      {isEmpty ? (
        <NothingYet icon={type} title={t('pdf.nothing')} hint={t('pdf.nothingHint')} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
          <FormatChoice value={format} onChange={(chosen) => setChoice({ ...choice, format: chosen })} />
          {!isSheet && (
            <>
              <ScopeField {...{ data, type, ids }} onChange={(chosen) => setChoice({ ...choice, ids: chosen })} />
              {batchChoices.length > 1 && (
                <PickerField
                  label={t('pdf.file')}
                  hint={t('pdf.severalFiles', { files: batchChoices.length })}
                  choices={batchChoices}
                  value={String(index)}
                  onChange={(chosen) => setPlace({ choice, index: Number(chosen) })}
                />
              )}
              <TextField
                label={t('pdf.validFrom')}
                placeholder={t('pdf.validFromHint')}
                maxLength={LONGEST_DATE}
                value={validFrom}
                onChangeText={setValidFrom}
              />
              {previewed.pages.length > 0 ? (
                <Preview key={previewed.name} source={previewed.source} pages={previewed.pages} />
              ) : (
                <Waiting message={t('common.loading')} />
              )}
            </>
          )}
          <Words size="hint" tone="muted">
            {t('pdf.ofVersion', { name: version.name })}
          </Words>
        </ScrollView>
      )}
      {state.phase === 'working' && state.staged && <CaptureStage key={state.done} {...state.staged} />}
    </Page>
  );
};

const styles = StyleSheet.create({ choices: { padding: MARGIN, gap: 16 } });

import { type ReactElement, useState } from 'react';

import type { ChosenFile, Exchange } from '../../../repositories/files';
import type { OutgoingFile } from '../../../repositories/sharing';
import { fileNameOf } from '../../../usecases/exportFiles';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../stores';
import { currentLanguage } from '../../translations/i18n';
import { useTranslation } from '../../translations/useTranslation';
import { PasteSheet } from './PasteSheet';
import { useBackup } from './useBackup';

/** A file, or pasted rows. */
export type Content = ChosenFile | string;

type Props = {
  exchange: Exchange;
  pasted: string;
  onPaste: (rows: string) => void;
  onContent: (content: Content) => void;
};

const today = (): string => new Date(Date.now() - new Date().getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export const Start = ({ exchange, pasted, onPaste, onContent }: Props): ReactElement => {
  const { t } = useTranslation();
  const { files, sharing, pacer } = useServices();
  const backup = useBackup();
  const [isPasting, setIsPasting] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saved, setSaved] = useState<OutgoingFile['kind']>();
  const [error, setError] = useState<string>();

  const choose = (): void => {
    setError(undefined);
    files.choose().then(
      (file) => file && onContent(file),
      () => setError(t('importing.unreadable')),
    );
  };
  const save = (name: string[], kind: OutgoingFile['kind'], write: () => Uint8Array | Promise<Uint8Array>): void => {
    setError(undefined);
    setSaved(undefined);
    setIsSaving(true);
    void pacer
      .nextTurn()
      .then(write)
      .then((bytes) => (sharing.save ?? sharing.share)([{ name: fileNameOf(name), kind, bytes }]))
      .then(
        (outcome) => outcome === 'done' && setSaved(kind),
        () => setError(t('importing.notSaved')),
      )
      .then(() => setIsSaving(false));
  };
  const remarkOn = (kind: OutgoingFile['kind']) =>
    saved === kind ? ({ text: t('importing.saved'), tone: 'accent', icon: 'check' } as const) : undefined;

  return (
    <Page title={t('sections.Import')} error={error} scrolls>
      <SectionTitle>{t('importing.bringIn')}</SectionTitle>
      <ListRow
        icon="import"
        tone="accent"
        title={t('importing.choose')}
        detail={t('importing.chooseHint')}
        leadsOn
        onPress={choose}
      />
      <ListRow
        icon="copy"
        title={t('importing.paste')}
        detail={t('importing.pasteHint')}
        leadsOn
        onPress={() => setIsPasting(true)}
      />
      <ListRow
        icon="timetable"
        title={t('importing.template')}
        detail={t('importing.templateHint')}
        remark={remarkOn('xlsx')}
        disabled={isSaving}
        onPress={() => save([t('importing.templateName')], 'xlsx', () => exchange.writeTemplate(currentLanguage()))}
      />
      <SectionTitle>{t('importing.keep')}</SectionTitle>
      <ListRow
        icon="share"
        title={t('importing.backup')}
        detail={t('importing.backupHint')}
        remark={remarkOn('json')}
        disabled={isSaving}
        onPress={() => save([backup.data.school.name, today()], 'json', () => exchange.writeBackup(backup))}
      />
      {isPasting && (
        <PasteSheet
          rows={pasted}
          onClose={() => setIsPasting(false)}
          onPreview={(rows) => {
            onPaste(rows);
            onContent(rows);
          }}
        />
      )}
    </Page>
  );
};

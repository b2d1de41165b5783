import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { Waiting } from '../../components/Waiting';
import { useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { Importing } from './Importing';
import { type Content, Start } from './Start';

export const ImportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { files } = useServices();
  const loading = useQuery({
    queryKey: ['exchange'],
    queryFn: files.loadExchange,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const [content, setContent] = useState<Content | null>(null);
  // Pasted rows outlast their preview, so that a bad row can be put right.
  const [pasted, setPasted] = useState('');
  const exchange = loading.data;

  if (!exchange) {
    return (
      <Page title={t('sections.Import')}>
        {loading.isError ? (
          <NothingYet icon="offline" title={t('importing.notLoaded')} hint={t('importing.notLoadedHint')}>
            <ActionButton label={t('common.retry')} onPress={loading.refetch} />
          </NothingYet>
        ) : (
          <Waiting message={t('common.loading')} />
        )}
      </Page>
    );
  }
  return content ? (
    <Importing exchange={exchange} content={content} onLeave={() => setContent(null)} />
  ) : (
    <Start exchange={exchange} pasted={pasted} onPaste={setPasted} onContent={setContent} />
  );
};

import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useTranslation } from '../../translations/useTranslation';

type Props = { rows: string; onClose: () => void; onPreview: (rows: string) => void };

export const PasteSheet = ({ rows, onClose, onPreview }: Props): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(rows);
  const [isMissing, setIsMissing] = useState(false);
  return (
    <Sheet
      title={t('importing.paste')}
      saveLabel={t('importing.preview')}
      hasChanges={typed !== rows}
      onClose={onClose}
      onSave={() => (typed.trim() ? onPreview(typed) : setIsMissing(true))}
    >
      <TextField
        label={t('importing.rows')}
        hint={t('importing.rowsHint')}
        error={isMissing && !typed.trim() ? t('importing.rowsMissing') : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        spellCheck={false}
        autoFocus
        multiline
        numberOfLines={8}
      />
    </Sheet>
  );
};

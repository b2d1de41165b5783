import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HandOver } from '../../../repositories/sharing';
import { ActionButton } from '../../components/ActionButton';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import type { ExportState } from './useExportRun';

type Props = { state: ExportState; disabled: boolean; onExport: (handOver: HandOver) => void; onCancel: () => void };

/** Progress shows here and not in a dialog, because iOS opens no share sheet over a dialog that is closing. */
export const ExportFooter = ({ state, disabled, onExport, onCancel }: Props): ReactElement => {
  const { t } = useTranslation();
  const { save, share } = useServices().sharing;
  if (state.phase === 'working') {
    const { done, total } = state;
    const label =
      total > 0 ? t('pdf.creating', { page: Math.min(done + 1, total), pages: total }) : t('pdf.creatingSheet');
    return (
      <View style={styles.row}>
        <View style={styles.part}>
          <Words size="small">{label}</Words>
          <Meter label={label} value={done} max={total} />
        </View>
        <ActionButton tone="muted" label={t('common.cancel')} onPress={onCancel} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {save && (
        <ActionButton label={t('common.save')} disabled={disabled} onPress={() => onExport(save)} style={styles.part} />
      )}
      <ActionButton
        kind="main"
        icon="share"
        label={t(save ? 'pdf.share' : 'pdf.saveOrShare')}
        disabled={disabled}
        onPress={() => onExport(share)}
        style={styles.part}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  part: { flex: 1, gap: 8 },
});

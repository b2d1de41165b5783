import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { type Tone, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type Remark = { text: string; tone: Tone; icon?: IconName };

type Props = {
  title: string;
  detail?: string;
  /** A line of its own under the detail, for a state such as "Waiting to sync". */
  remark?: Remark;
  /** A second such line. */
  otherRemark?: Remark;
  tone?: Tone;
  icon?: IconName;
  /** A subject's colour, shown as a square before the title. */
  color?: string;
  /** Words at the right, such as a count. */
  value?: string;
  valueTone?: Tone;
  /** Shows that the row leads to another screen. */
  leadsOn?: boolean;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** A control of its own at the right, outside what `onPress` covers. */
  accessory?: ReactNode;
};

export const RemarkLine = ({ text, tone, icon = 'warning' }: Remark): ReactElement => (
  <View style={styles.remark}>
    <Icon name={icon} size={13} tone={tone} />
    <Words size="hint" tone={tone} style={styles.texts}>
      {text}
    </Words>
  </View>
);

export const ListRow = (props: Props): ReactElement => {
  const { title, detail, remark, tone, icon, color, value, valueTone = 'muted', leadsOn, selected } = props;
  const { otherRemark, disabled, onPress, accessory } = props;
  const theme = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <View style={styles.texts}>
        <Words tone={tone} bold={selected}>
          {title}
        </Words>
        {!!detail && (
          <Words size="small" tone="muted">
            {detail}
          </Words>
        )}
        {remark && <RemarkLine {...remark} />}
        {otherRemark && <RemarkLine {...otherRemark} />}
      </View>
      {!!value && (
        <Words tone={valueTone} style={styles.value}>
          {value}
        </Words>
      )}
      {leadsOn && <Icon name="forward" size={16} tone="muted" />}
    </>
  );
  const row = [styles.row, { borderColor: theme.line.hairline }, selected && { backgroundColor: theme.wash.plain }];
  const style = [styles.body, accessory ? styles.beforeAccessory : [row, styles.alone]];
  const body = onPress ? (
    <Tappable onPress={() => onPress()} disabled={disabled} aria-selected={selected} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!accessory) return body;
  return (
    <View style={[row, styles.withAccessory]}>
      {body}
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingVertical: 9,
    paddingHorizontal: MARGIN,
  },
  alone: { minHeight: 50 + StyleSheet.hairlineWidth },
  beforeAccessory: { flex: 1, paddingRight: 4 },
  withAccessory: { paddingRight: 8 },
  swatch: { width: 18, height: 18 },
  texts: { flex: 1, gap: 2 },
  remark: { flexDirection: 'row', gap: 5, marginTop: 2 },
  value: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../../repositories/billing';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { CORNER } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';

type Props = { offer: Offer; isChosen: boolean; onChoose: () => void };

export const PlanChoice = ({ offer: { plan, price }, isChosen, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { line, wash } = useTheme();
  const frame = isChosen ? { borderColor: line.focus, backgroundColor: wash.accent } : { borderColor: line.strong };
  return (
    <Tappable role="radio" aria-checked={isChosen} onPress={onChoose} style={[styles.plan, frame]}>
      <Icon name={isChosen ? 'chosen' : 'unchosen'} tone={isChosen ? 'accent' : 'muted'} />
      <Words>{t(`paywall.plans.${plan}`)}</Words>
      <Words bold style={styles.price}>
        {price === null ? t('paywall.test') : t(`paywall.prices.${plan}`, { price })}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14, borderWidth: 1, borderRadius: CORNER },
  price: { flex: 1, textAlign: 'right' },
});

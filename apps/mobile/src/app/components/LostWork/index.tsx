import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LESSONS } from '../../../usecases/copy/parts';
import { useAttempt } from '../../forms/useAttempt';
import { type Offer, useOffers, useSchoolData, useServices } from '../../stores';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { ActionButton } from '../ActionButton';
import { Banner } from '../Banner';
import { confirm } from '../confirm';
import { Surface } from '../Surface';
import { offerText } from './offerText';

const SHOWN_ONE_BY_ONE = 3;

const deletesAgain = ({ kind }: Offer): boolean => kind === 'undeleted';

/** A deleted version has none to replace, and a locked one keeps its own. */
const replacesLessons = ({ steps: [first], named }: Offer): boolean =>
  first!.parts.includes(LESSONS) && named !== first!.record && 'status' in named && named.status !== 'locked';

/** Such as a name, which is quickly typed again. */
const isSmall = (offer: Offer): boolean =>
  deletesAgain(offer) || (offer.kind === 'replaced' && !offer.steps[0]!.parts.includes(LESSONS));

type Props = { only?: (offer: Offer) => boolean; onRestored?: () => void };

const OfferBanner = ({
  offers,
  onRestored,
}: { offers: readonly Offer[] } & Pick<Props, 'onRestored'>): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { lostWork } = useServices();
  const data = useSchoolData();
  const { attempt, error } = useAttempt();
  const only = offers.length === 1 ? offers[0] : undefined;
  const message = only ? offerText(t, only, data) : t('lostWork.more', { count: offers.length });
  const choice = !only ? 'restoreAll' : deletesAgain(only) ? 'deleteAgain' : 'restore';

  const discard = async (): Promise<void> => {
    const question = { title: t('lostWork.discardTitle'), message: t('lostWork.discardHint'), destructive: true };
    if ((only && isSmall(only)) || (await confirm({ ...question, action: t('common.discard') })))
      await attempt(() => lostWork.discard(offers));
  };
  const takeUp = async (): Promise<void> => {
    const risks = [
      offers.some(deletesAgain) && t('lostWork.deleteAgainHint'),
      offers.some(replacesLessons) && t('lostWork.replaceLessonsHint'),
    ].filter(Boolean);
    const question = { title: t(`lostWork.${choice}Title`), message: risks.join(' '), destructive: true };
    if (risks.length > 0 && !(await confirm({ ...question, action: t(`lostWork.${choice}`) }))) return;
    if (await attempt(() => lostWork.restore(offers))) onRestored?.();
  };
  return (
    <View style={[styles.offer, { borderColor: theme.page }]}>
      <Banner tone="warning" message={message} />
      <Surface wash="warning" style={styles.choices}>
        <ActionButton kind="bare" tone="warning" label={t('lostWork.dismiss')} onPress={discard} />
        <ActionButton kind="bare" tone="warning" label={t(`lostWork.${choice}`)} onPress={takeUp} />
      </Surface>
      {!!error && <Banner tone="danger" message={error} />}
    </View>
  );
};

/** Tells of saved work that lost to another device, and offers it back. `only` picks which. */
export const LostWork = ({ only, onRestored }: Props): ReactElement => {
  const offers = useOffers().filter((offer) => !only || only(offer));
  const rest = offers.slice(SHOWN_ONE_BY_ONE);
  return (
    <>
      {offers.slice(0, SHOWN_ONE_BY_ONE).map((offer) => (
        <OfferBanner key={offer.id} offers={[offer]} onRestored={onRestored} />
      ))}
      {rest.length > 0 && <OfferBanner offers={rest} onRestored={onRestored} />}
    </>
  );
};

const styles = StyleSheet.create({
  offer: { borderBottomWidth: 2 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: 8 },
});

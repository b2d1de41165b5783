import { type ReactElement, useState } from 'react';

import { type Hand, offersOf } from '../../../../usecases/editor/hand';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../translations/useTranslation';
import { useEditor, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

const SHOWN_AT_FIRST = 5;

/** Every move and swap of the lesson in hand, best first, with what it would do. */
export const OffersSheet = ({ hand }: { hand: Hand }): ReactElement => {
  const { t } = useTranslation();
  const { apply } = useEditor();
  const words = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const offers = offersOf(hand);
  const shown = showsAll ? offers : offers.slice(0, SHOWN_AT_FIRST);
  const count = offers.length - shown.length;
  return (
    <EditorSheet title={t('timetable.offers')}>
      <Remark>{words.block(hand.requirementId, hand.length)}</Remark>
      {shown.map((offer) => (
        <ListRow
          key={words.cell(offer.cell)}
          icon={offer.kind === 'swap' ? 'swap' : 'check'}
          title={words.cell(offer.cell)}
          detail={words.verdict(offer)}
          onPress={() => apply(offer.edit)}
        />
      ))}
      {count > 0 && <ListRow tone="accent" title={t('report.more', { count })} onPress={() => setShowsAll(true)} />}
    </EditorSheet>
  );
};

import type { ReactElement } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

import { BareButton, BareText } from '../../components/WeekGrid/bare';

export type TwoLinesProps = {
  label: string;
  /** From a style sheet. */
  kinds: { box: ViewStyle; first: TextStyle; second: TextStyle };
  first?: string;
  /** It ends in an ellipsis if it is too long. */
  second?: string;
  onPress: () => void;
};

/** A button with a short line above another. */
export const TwoLines = ({ label, kinds, first, second, onPress }: TwoLinesProps): ReactElement => (
  <BareButton label={label} kind={kinds.box} onPress={onPress}>
    {!!first && <BareText kind={kinds.first}>{first}</BareText>}
    {!!second && (
      <BareText kind={kinds.second} lines={1}>
        {second}
      </BareText>
    )}
  </BareButton>
);

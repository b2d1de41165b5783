import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Tone, useTheme } from '../styles/theme';

/** The page colour, or a tone's wash. */
export const Surface = ({ wash, style, ...rest }: ViewProps & { wash?: Tone; ref?: Ref<View> }): ReactElement => {
  const theme = useTheme();
  return <View {...rest} style={[{ backgroundColor: wash ? theme.wash[wash] : theme.page }, style]} />;
};

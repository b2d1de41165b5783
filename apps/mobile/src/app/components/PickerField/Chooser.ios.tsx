import type { ReactElement } from 'react';

import type { ChooserProps } from './choices';
import { PlatformPicker } from './PlatformPicker';
import { Unfolding } from './Unfolding';

export const Chooser = (props: ChooserProps): ReactElement => (
  <Unfolding {...props}>{() => <PlatformPicker {...props} />}</Unfolding>
);

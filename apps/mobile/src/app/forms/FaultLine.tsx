import type { ReactElement } from 'react';

import { Words } from '../components/Words';

/** The fault of a group of fields. */
export const FaultLine = ({ fault }: { fault: string | undefined }): ReactElement | null =>
  fault ? (
    <Words role="alert" size="hint" tone="danger">
      {fault}
    </Words>
  ) : null;

import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Sheet } from '../../../components/Sheet';
import { useEditor } from '../editorContext';

/** From this width a panel leaves room for the grid, which stays in use beside it. */
const ROOM_TO_DOCK = 1000;

export const EditorSheet = (props: Omit<ComponentProps<typeof Sheet>, 'onClose'>): ReactElement => {
  const { open } = useEditor();
  const docks = useWindowDimensions().width >= ROOM_TO_DOCK;
  return <Sheet layout="rows" docks={docks} onClose={() => open(null)} {...props} />;
};

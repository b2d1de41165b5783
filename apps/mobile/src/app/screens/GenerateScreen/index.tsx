import { type ReactElement, useEffect } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Outcome } from './Outcome';
import { Preparation } from './Preparation';
import { Progress } from './Progress';
import { useGenerating } from './useGenerating';

export const GenerateScreen = ({ route, navigation }: ScreenProps<'Generate'>): ReactElement => {
  const { stage, start, settle, reset } = useGenerating();
  const startsAtOnce = !!route.params?.start;
  const hasStarted = stage.name !== 'ready';
  useEffect(() => {
    if (hasStarted && startsAtOnce) navigation.setParams({ start: false });
  }, [hasStarted, startsAtOnce, navigation]);

  if (stage.name === 'ready') return <Preparation error={stage.error} startsAtOnce={startsAtOnce} onStart={start} />;
  if (stage.name === 'running') return <Progress progress={stage.progress} onCancel={reset} onSettle={settle} />;
  return <Outcome stage={stage} onAgain={reset} />;
};

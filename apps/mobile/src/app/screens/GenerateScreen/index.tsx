import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { isSectionRoute } from '../../navigation/sections';
import { Outcome } from './Outcome';
import { Preparation } from './Preparation';
import { Progress } from './Progress';
import { type Decisions, useGenerating } from './useGenerating';

export const GenerateScreen = ({ route }: ScreenProps<'Generate'>): ReactElement => {
  const { stage, start, settle, reset } = useGenerating();
  // Outside the drawer, the user has already tapped a button called Generate.
  const [startsAtOnce, setStartsAtOnce] = useState(!isSectionRoute(route));
  const onStart = (decisions: Decisions): void => {
    setStartsAtOnce(false);
    start(decisions);
  };

  if (stage.name === 'ready')
    return (
      <Preparation error={stage.error} wasDeclined={stage.wasDeclined} startsAtOnce={startsAtOnce} onStart={onStart} />
    );
  if (stage.name === 'running') return <Progress progress={stage.progress} onCancel={reset} onSettle={settle} />;
  return <Outcome stage={stage} onAgain={reset} />;
};

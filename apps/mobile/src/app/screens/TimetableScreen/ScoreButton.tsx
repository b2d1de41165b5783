import { inspect } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useTranslation } from '../../translations/useTranslation';
import { useData, useEditor, useEditorState, useLessons } from './editorContext';

export const ScoreButton = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useEditor();
  const { score } = inspect(useData(), useLessons());
  const status = useEditorState(({ version }) => version.status);
  const [scoreText, statusText] = [t('timetable.score', { score }), t(`timetable.status.${status}`)];
  return (
    <Tappable aria-label={`${scoreText}, ${statusText}`} onPress={() => open({ name: 'report' })} style={styles.button}>
      <Words size="small" tone="accent" bold maxFontSizeMultiplier={1.3}>
        {scoreText}
      </Words>
      <Words size="hint" tone="muted" maxFontSizeMultiplier={1.3}>
        {statusText}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({ button: { alignItems: 'flex-end', paddingHorizontal: 12 } });

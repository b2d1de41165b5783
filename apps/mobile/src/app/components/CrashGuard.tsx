import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { i18n } from '../translations/i18n';
import { ActionButton } from './ActionButton';
import { NothingYet } from './NothingYet';
import { Surface } from './Surface';

type State = { hasCrashed: boolean };

/** Keeps a fault in drawing from becoming a blank screen. React requires a class for this. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = (): State => ({ hasCrashed: true });

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Surface style={styles.fill}>
        <NothingYet icon="warning" title={i18n.t('common.crashed')} hint={i18n.t('common.crashedHint')}>
          <ActionButton label={i18n.t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
        </NothingYet>
      </Surface>
    );
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { Root } from './src/main';

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, { rootTag: globalThis.document.getElementById('root') });

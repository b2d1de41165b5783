import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { Main } from './src/main';

AppRegistry.registerComponent(name, () => Main);
AppRegistry.runApplication(name, { rootTag: globalThis.document.getElementById('root') });

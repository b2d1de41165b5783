// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { Main } from './src/main';

AppRegistry.registerComponent(name, () => Main);

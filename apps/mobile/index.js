// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
// Nor has it the `crypto.getRandomValues` that uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { Root } from './src/main';

AppRegistry.registerComponent(name, () => Root);

// What `react-native` means to the app's own code in a browser: react-native-web, with lighter forms of its busiest parts.
export { KeyboardAvoidingView, ScrollView, View } from './boxes';
export { StyleSheet } from './styles';
export * from 'react-native';

import { BackHandler } from 'react-native';

// Every modal listens for Android's back button, which react-native-web answers with an error in the console.
BackHandler.addEventListener = () => ({ remove: () => {} });

export { default as Modal } from 'react-native-modal';

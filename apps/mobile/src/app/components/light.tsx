export { Pressable as LightPressable, Text as LightText } from 'react-native';

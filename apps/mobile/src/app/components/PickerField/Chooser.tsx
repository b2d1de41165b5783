export { PlatformPicker as Chooser } from './PlatformPicker';

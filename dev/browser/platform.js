// What the page's import map gives the app as `react-native`.
export * from 'react-native-web';
export { Text, TextInput, useWindowDimensions } from './device/fontScale.tsx';

// What the app gets for "react-native": react-native-web, plus the phone
// behaviour that it leaves out.
export * from 'react-native-web';
export { BackHandler, Modal } from './backButton';
export { Animated, Text, TextInput } from './scaledText';

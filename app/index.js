import 'react-native-gesture-handler';
// React Native's own URL accepts any text, and so would zod's URL check.
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);

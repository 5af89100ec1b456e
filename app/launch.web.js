/* eslint-env browser */
import './src/config/zod.web.js';
import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { AppRegistry } from 'react-native';
import App from './App';
import app from './app.json';
import { keepAppOffline } from './src/app/serviceWorker.web';

export function launch(initialProps = {}) {
  const icons = new FontFace('Ionicons', `url(${iconFont})`, {
    display: 'block',
  });
  document.fonts.add(icons);
  // Now, or the first screen is laid out once without its icons and again with them.
  icons.load().catch(() => {});

  AppRegistry.registerComponent(app.name, () => App);
  AppRegistry.runApplication(app.name, {
    initialProps,
    rootTag: document.getElementById('root'),
  });

  keepAppOffline();
}

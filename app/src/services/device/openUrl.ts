import { Linking } from 'react-native';

/** Gives false if no app on the device takes this kind of address. */
export const openUrl = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

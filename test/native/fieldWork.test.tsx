import { Photo } from '@pilotlight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { picture } from '../support/pictures';
import { signUpShop } from '../support/shop';
import { openApp, press } from './support/app';
import { answerPermissions } from './support/phone';
import { serverForThisFile } from './support/server';
import { WebView } from './support/webView';

const server = serverForThisFile();

test('a technician sees the map, texts from their own phone, starts a job and photographs it', async () => {
  answerPermissions('granted');
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  await shop.book({ techId: tech.id }, { lat: 39.96, lng: -83 });
  await openApp(tech);

  await press('On my way');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^sms:\+16145550142.body=.*on%20my%20way/),
    ),
  );
  expect(screen.UNSAFE_getByType(WebView).props.source.html).toContain(
    'GeoNames',
  );

  const shot = new File(Paths.cache, 'shot.png');
  shot.write(Uint8Array.from(picture()));
  launchCamera.mockResolvedValueOnce({ assets: [{ uri: shot.uri }] });
  await press('Start');
  await press('Take photo');
  await waitFor(async () =>
    expect((await shop.owner.rows()).all(Photo)).toMatchObject([
      { uploaded: true },
    ]),
  );
});

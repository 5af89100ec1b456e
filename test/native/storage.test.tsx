import * as picker from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { setGenericPassword } from 'react-native-keychain';
import {
  forgetDownloads,
  pickFile,
  saveDownload,
} from '../../app/src/services/device/files';
import { fileStash } from '../../app/src/services/device/fileStash';
import { secureStore } from '../../app/src/services/device/secureStore';

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

test('the refresh token is kept on this device only, until it is cleared', async () => {
  await secureStore.set('first');
  await secureStore.set('rotated');
  expect(await secureStore.get()).toBe('rotated');
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
  await secureStore.clear();
  expect(await secureStore.get()).toBeNull();
});

test('the stash keeps a file outside the cache until it is removed', async () => {
  expect(await fileStash.ids()).toEqual([]);
  await fileStash.put('a', Uint8Array.of(0, 255).buffer);
  await fileStash.put('b', Uint8Array.of(7).buffer);
  expect([...new Uint8Array(await fileStash.read('a'))]).toEqual([0, 255]);
  expect(await fileStash.uri('a')).toContain(Paths.document.uri);

  await fileStash.remove('a');
  await fileStash.remove('a');
  expect(await fileStash.read('a')).toBeNull();
  expect(await fileStash.uri('a')).toBeNull();
  expect(await fileStash.ids()).toEqual(['b']);
});

describe('picking a file', () => {
  test('gives its name, size and bytes', async () => {
    const copy = new File(Paths.cache, 'copy');
    copy.write('a,b');
    picker.pick.mockResolvedValueOnce([
      { uri: 'content://1', name: 'list.csv' },
    ]);
    picker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: copy.uri },
    ]);

    const file = await pickFile(['csv', 'xlsx']);

    expect(file).toMatchObject({ name: 'list.csv', size: 3 });
    expect([...new Uint8Array(await file.read())]).toEqual([97, 44, 98]);
  });

  test('gives nothing when canceled', async () => {
    picker.pick.mockRejectedValueOnce({
      code: picker.errorCodes.OPERATION_CANCELED,
    });
    expect(await pickFile(['csv'])).toBeNull();
  });
});

describe('a download', () => {
  const download = {
    url: 'https://shop.example/export',
    headers: { Authorization: 'Bearer token' },
    name: 'shop.zip',
  };

  test('goes to disk with its authorisation, is shared, and can be wiped', async () => {
    const fetchToDisk = jest.spyOn(File, 'downloadFileAsync');
    await saveDownload(download);
    await saveDownload(download);
    expect(fetchToDisk.mock.lastCall[2]).toEqual({ headers: download.headers });

    const shared = new File(shareAsync.mock.lastCall[0]);
    expect([shared.name, shared.exists]).toEqual(['shop.zip', true]);
    forgetDownloads();
    expect(shared.exists).toBe(false);
  });

  test.each([
    ['response has status 401', 401],
    ['response has status: 403', 403],
    ['The network connection was lost.', undefined],
  ])('that fails with "%s" shares nothing', async (message, status) => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValueOnce(new Error(message));
    const failure = await saveDownload(download).catch(error => error);
    expect(failure.status).toBe(status);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

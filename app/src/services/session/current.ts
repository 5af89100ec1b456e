import { Platform } from 'react-native';
import { api } from '../api';
import { watchConnection } from '../device/connectivity';
import { deviceName } from '../device/deviceName';
import { forgetDownloads } from '../device/files';
import { secureStore } from '../device/secureStore';
import { openTabChannel } from '../device/tabs';
import { deviceStorage, drafts } from '../storage';
import { newId } from '../sync/newId';
import { Session } from './session';
import type { Workspace } from './workspace';

export const session = new Session(api, {
  storage: deviceStorage,
  secureStore,
  serverUrl: Platform.OS === 'web' ? window.location.origin : null,
  name: deviceName,
  clock: () => Date.now(),
  newId,
  openTabChannel,
  watchConnection,
  forgetPerson: () => Promise.all([drafts.clearAll(), forgetDownloads()]),
});

export function currentWorkspace(): Workspace {
  if (!session.workspace) throw new Error('Sign in first.');
  return session.workspace;
}

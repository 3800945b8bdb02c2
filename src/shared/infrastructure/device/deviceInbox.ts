import { Linking, Platform } from 'react-native';
import { copyFile, stat } from 'react-native-fs';
import type {
  BackupInbox,
  IncomingFile,
} from '../../application/ports/BackupInbox';
import { removeIfPresent } from './outbox';

type Listener = (file: IncomingFile) => Promise<void>;

const sizeOf = async (path: string) => Number((await stat(path)).size);

const copying = (source: string) => async (path: string) => {
  await copyFile(source, path);
  return sizeOf(path);
};

/** iOS hands over a copy of its own, which would stay in the app's Inbox for ever. */
async function receiveOnIos(url: string, listener: Listener) {
  const path = decodeURIComponent(url.replace('file://', ''));
  await listener({
    size: await sizeOf(path).catch(() => null),
    copyTo: copying(path),
  });
  if (/Inbox\/[^/]+$/.test(path)) {
    await removeIfPresent(path);
  }
}

async function receive(url: string | null | undefined, listener: Listener) {
  if (Platform.OS === 'ios' && url?.startsWith('file://')) {
    await receiveOnIos(url, listener);
  } else if (url?.startsWith('content://')) {
    // react-native-fs can copy from a content URL but cannot measure one.
    await listener({ size: null, copyTo: copying(url) });
  }
}

export const deviceInbox: BackupInbox = {
  choose: null,

  subscribe(listener) {
    void Linking.getInitialURL().then(url => receive(url, listener));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      receive(url, listener),
    );
    return () => subscription.remove();
  },
};

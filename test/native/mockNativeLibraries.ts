import { readdirSync, rmSync } from 'node:fs';
import Share from 'react-native-share';
import { CachesDirectoryPath, disk, DocumentDirectoryPath } from './fsDouble';

// Import this before anything that loads a native library.

jest.mock('react-native-fs', () => require('./fsDouble'));
jest.mock('react-native-nitro-sqlite', () => require('./nitroDouble'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    require('../nodeDevice').nodeDevice(
      require('./fsDouble').DocumentDirectoryPath,
    ).storage,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Calendar',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** As react-native-share does, a dismissal rejects unless it was told not to. */
export function dismissNextShare() {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });
}

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({ success: true });
  disk.isFull = false;
  for (const folder of [DocumentDirectoryPath, CachesDirectoryPath]) {
    readdirSync(folder).forEach(name =>
      rmSync(`${folder}/${name}`, { recursive: true }),
    );
  }
});

import fc from 'fast-check';
import { removeScratchFolders } from './scratch';

fc.configureGlobal({ seed: 20270107 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

afterAll(removeScratchFolders);

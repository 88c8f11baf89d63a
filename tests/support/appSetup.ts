import 'react-native-gesture-handler/jestSetup';
// TestPhone inspects the last screen of a test before it unmounts the app.
import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';
import { emulatorEnvironment } from '../../dev/server/emulatorEnvironment';
import { assertNoMissingIndexes } from './indexes/indexGuard';

Object.assign(process.env, emulatorEnvironment);
globalThis.fetch = globalThis.nodeFetch;
configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text, options) =>
      crypto
        .createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('firebase/firestore', () =>
  jest
    .requireActual('./indexes/indexGuard')
    .watchClientQueries(jest.requireActual('firebase/firestore')),
);

afterEach(assertNoMissingIndexes);

import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

// Hermes has neither built-in, so the tests must not rely on Node's.
delete Intl.Segmenter;
delete Intl.PluralRules;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

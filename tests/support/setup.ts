import 'react-native-gesture-handler/jestSetup';

import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// Hermes has neither built-in, so the tests must not rely on Node's.
delete Intl.Segmenter;
delete Intl.PluralRules;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A dropdown opens only after it has been measured, and Jest has no layout.
View.prototype.measureInWindow = (onMeasure) => onMeasure(0, 0, 320, 48);

setUpTests();

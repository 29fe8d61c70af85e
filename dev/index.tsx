import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// The phone's services bind to native modules at import time, so only one side is ever loaded.
const DevApp = lazy(async () =>
  Platform.OS === 'web'
    ? { default: (await import('@/dev/browser/browser-app')).BrowserApp }
    : { default: (await import('@/dev/phone-app')).PhoneApp },
);

registerRootComponent(() => <DevApp />);

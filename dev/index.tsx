import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { lazy, type ComponentType } from 'react';
import { Platform } from 'react-native';

/** The phone's services bind to native modules at import time, so only one variant is loaded. */
async function loadDevApp(): Promise<ComponentType> {
  if (Platform.OS !== 'web') return (await import('@/dev/phone-app')).PhoneApp;
  if (window.standInOptions)
    return (await import('@/dev/browser/scripted-preview')).ScriptedPreview;
  return (await import('@/dev/browser/interactive-preview')).InteractivePreview;
}

const DevApp = lazy(async () => ({ default: await loadDevApp() }));

registerRootComponent(() => <DevApp />);

import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { COMMITTED_MODEL_ASSETS } from '@/constants/model-assets';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices({
  ...COMMITTED_MODEL_ASSETS,
  classifier: require('@/assets/models/efficientnet-lite2.tflite'),
});

registerRootComponent(() => createElement(App, { services }));

import type { ReactElement } from 'react';

import { createFakeBilling, YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import { MODEL_ASSETS, replaceMissingClassifier } from '@/dev/model-assets';
import { DevShell } from '@/dev/panel/dev-shell';
import { createDeviceServices } from '@/services/device/device-services';

const deviceServices = createDeviceServices(MODEL_ASSETS);
const services = {
  ...deviceServices,
  modelRuntime: replaceMissingClassifier(deviceServices.modelRuntime),
  billing: createFakeBilling({ entitlement: YEARLY_ENTITLEMENT }),
};

export function PhoneApp(): ReactElement {
  return <DevShell services={services} />;
}

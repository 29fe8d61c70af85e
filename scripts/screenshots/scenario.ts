import type { Page } from 'playwright-core';

import type { StandInOptions } from '@/dev/stand-ins/stand-ins';

/** One screen in one state. Each file of this directory exports `SCENARIOS: Scenario[]`. */
export type Scenario = {
  /** The file name without its extension: `<area>-<state>`. */
  name: string;
  /** A main screen is also captured on a small phone, on a tablet, in German and in Korean. */
  isMainScreen?: boolean;
  options?: StandInOptions;
  /** Drives the app from launch to the state. `window.standIns` holds its services. */
  reachState?(page: Page): Promise<void>;
};

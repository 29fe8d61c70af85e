import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { createStandIns, type StandInOptions, type StandIns } from '@/dev/stand-ins/stand-ins';

declare global {
  interface Window {
    /** Set by a browser test before the page loads, to replace every service with a stand-in. */
    standInOptions?: StandInOptions;
    /** The stand-ins created from `standInOptions`, for the test to drive. */
    standIns: StandIns;
  }
}

window.standIns = createStandIns(window.standInOptions);

export function BrowserApp(): ReactElement {
  return <App services={window.standIns} />;
}

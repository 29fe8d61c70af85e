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

/** The app on the stand-ins that the Jest tests use, for screenshots of any state. */
export function ScriptedPreview(): ReactElement {
  return <App services={window.standIns} />;
}

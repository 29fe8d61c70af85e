import { createContext } from 'react';

import { createRequiredContext } from '@/contexts/create-required-context';

export type Gate = {
  /**
   * Runs `operation`, during which backgrounding does not close the gate. Android reports the
   * store's sheets and the permission prompt as backgrounding.
   */
  runWithGateOpen<Result>(operation: () => Promise<Result>): Promise<Result>;
};

/** Provided only behind the gate, so a screen that purchases cannot be mounted outside it. */
export const [GateContext, useGate] = createRequiredContext<Gate>('GateContext');

/**
 * True while the gate covers the mounted parent area. A Modal is drawn above the gate, so a
 * component that opens one must hide it meanwhile.
 */
export const CoveredByGateContext = createContext(false);

import { createRequiredContext } from '@/contexts/create-required-context';

export type Gate = {
  /**
   * Runs `operation`, during which backgrounding does not close the gate. Android reports the
   * purchase sheet and the permission prompt as backgrounding.
   */
  runWithGateOpen<Result>(operation: () => Promise<Result>): Promise<Result>;
};

/** Provided only behind the gate, so a screen that purchases cannot be mounted outside it. */
export const [GateContext, useGate] = createRequiredContext<Gate>('GateContext');

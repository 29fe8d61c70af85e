import { useFocusEffect } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { doNothing } from 'remeda';

import type { Mode } from '@/content/enums';
import type { LineId } from '@/content/lines';
import { useEntitlement } from '@/contexts/entitlement-context';

/** The next screen's first line would cut the name short, so it opens after the name or this. */
const MODE_NAME_TIMEOUT_MS = 1200;

type ModeSelection = {
  /** The tapped mode, until it opens or the selection is cleared. */
  selectedMode: Mode | null;
  isModeLocked(mode: Mode): boolean;
  selectMode(mode: Mode): void;
  clearSelection(): void;
};

/** Speaks a tapped mode's name, then opens the mode unless it is locked. The last tap wins. */
export function useModeSelection(
  speakLines: (lineIds: LineId[]) => Promise<void>,
  onOpenMode: (mode: Mode) => void,
): ModeSelection {
  const { status } = useEntitlement();
  const [selectedMode, setSelectedMode] = useState<Mode | null>(null);
  const isModeLocked = (mode: Mode): boolean => status === 'notEntitled' && mode !== 'explore';
  const isWaitingForStore = status === 'checking' && selectedMode !== 'explore';
  const isLocked = selectedMode !== null && isModeLocked(selectedMode);

  const handleSpeak = useEffectEvent(speakLines);
  const handleOpen = useEffectEvent(onOpenMode);
  useEffect(() => {
    if (selectedMode === null) return;
    if (isLocked) {
      void handleSpeak([`mode.${selectedMode}`, 'shared.askGrownUp']);
      return;
    }
    let isCanceled = false;
    void pTimeout(handleSpeak([`mode.${selectedMode}`]), {
      milliseconds: MODE_NAME_TIMEOUT_MS,
      fallback: doNothing(),
    }).then(() => {
      if (!isCanceled && !isWaitingForStore) handleOpen(selectedMode);
    });
    return () => {
      isCanceled = true;
    };
  }, [selectedMode, isLocked, isWaitingForStore]);

  const clearSelection = useCallback((): void => setSelectedMode(null), []);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return { selectedMode, isModeLocked, selectMode: setSelectedMode, clearSelection };
}

import { useEffect, useMemo, useReducer, useState, type Dispatch } from 'react';

import { createUtterance, type LineId } from '@/content/lines';
import { useServices } from '@/contexts/services-context';
import type { Round } from '@/game/round/create-round';
import { reduceRound } from '@/game/round/reduce-round';
import {
  getCurrentTask,
  isRoundOver,
  isSearchPhase,
  type Phase,
  type RoundEvent,
  type RoundState,
} from '@/game/round/round-state';
import { createRoundState } from '@/game/round/transitions';
import { useAutoCount } from '@/hooks/round/use-auto-count';
import { useCameraAccess } from '@/hooks/round/use-camera-access';
import { useCameraPreview, type CameraPreview } from '@/hooks/round/use-camera-preview';
import { useCapture } from '@/hooks/round/use-capture';
import { useCue } from '@/hooks/round/use-cue';
import type { ForegroundStatus } from '@/hooks/round/use-foreground';
import { useModelLoading } from '@/hooks/round/use-model-loading';
import { useRoundRecords } from '@/hooks/round/use-round-records';
import { useSafetyCard } from '@/hooks/round/use-safety-card';
import { useSayBack, type SayBack } from '@/hooks/round/use-say-back';

/** What keeps a round from being played until an adult acts. */
export type Blocker = 'cameraDenied' | 'cameraFailed' | 'modelFailed';

const LINE_ID_BY_BLOCKER: Record<Blocker, LineId> = {
  cameraDenied: 'shared.cameraNeeded',
  cameraFailed: 'shared.cameraNeeded',
  modelFailed: 'shared.modelFailed',
};

const MIN_DURATION_MS_BY_PHASE: Partial<Record<Phase, number>> = {
  safety: 4000,
  storyOpening: 3500,
  counting: 400,
  // With sound off, the second tap of a double tap would otherwise land on "We said it!".
  naming: 500,
  cheering: 1800,
  storyScene: 2200,
  storyEnding: 3500,
};

export type RoundController = {
  state: RoundState;
  dispatch: Dispatch<RoundEvent>;
  blocker: Blocker | null;
  isSpeaking: boolean;
  preview: CameraPreview;
  sayBack: SayBack;
  /** Reloads the models or restarts the camera, whichever has failed. */
  retry(): void;
};

type Options = {
  foregroundStatus: ForegroundStatus;
  isFocused: boolean;
  isConfirmingLeave: boolean;
};

/** Runs the round's reducer and performs its effects. */
export function useRound(round: Round, options: Options): RoundController {
  const { foregroundStatus, isFocused, isConfirmingLeave } = options;
  const { system } = useServices();
  const safetyCard = useSafetyCard();
  const [state, dispatch] = useReducer(reduceRound, null, () =>
    createRoundState(round, safetyCard.isDue()),
  );
  const { phase, language, profile } = state;

  const isVisible = foregroundStatus === 'foreground' && isFocused && !isRoundOver(phase);
  const cameraAccess = useCameraAccess(isVisible);
  const models = useModelLoading();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function findBlocker(): Blocker | null {
    if (cameraAccess === 'denied') return 'cameraDenied';
    if (hasCameraFailed) return 'cameraFailed';
    return models.status === 'failed' ? 'modelFailed' : null;
  }
  const blocker = findBlocker();
  const isPaused =
    !isVisible || isConfirmingLeave || blocker !== null || cameraAccess === 'checking';

  useEffect(() => {
    // A round mounts paused, during the permission check. That must not replace its first cue.
    if (isPaused) return;
    return () => dispatch({ type: 'paused' });
  }, [isPaused]);

  useEffect(() => {
    if (foregroundStatus === 'timedOut') dispatch({ type: 'abandoned' });
  }, [foregroundStatus]);

  useEffect(() => {
    if (phase === 'safety' && !isPaused) safetyCard.markShown();
  }, [isPaused, phase, safetyCard]);

  useEffect(() => {
    if (!isVisible) return;
    system.setKeepAwake(true);
    return () => {
      system.setKeepAwake(false);
      // A call or another app may have held the camera, so it gets a new start on return.
      setHasCameraFailed(false);
    };
  }, [isVisible, system]);

  const preview = useCameraPreview({
    isOn: isSearchPhase(phase) && !isPaused,
    defaultFacing: getCurrentTask(state).mode === 'body' ? 'front' : 'back',
    onError: () => setHasCameraFailed(true),
  });
  useCapture(state, dispatch, preview);
  useAutoCount(state, isPaused, dispatch);
  useRoundRecords(state);
  const isListening = phase === 'listening' && !isPaused;
  const sayBack = useSayBack(isListening, profile.sayBackTimeoutSeconds, dispatch);

  const blockerLineId = blocker === null ? null : LINE_ID_BY_BLOCKER[blocker];
  const pauseLineId = isConfirmingLeave ? 'shared.leaveConfirm' : blockerLineId;
  const pauseCue = useMemo(
    () =>
      pauseLineId && isVisible ? { utterance: createUtterance(language, [pauseLineId]) } : null,
    [isVisible, language, pauseLineId],
  );
  const isSpeaking = useCue(isPaused ? pauseCue : state.cue, {
    minDurationMs: MIN_DURATION_MS_BY_PHASE[phase] ?? 0,
    waitForPlaybackMode: sayBack.waitForMicrophoneRelease,
    onEnd: (cue) => dispatch({ type: 'cueEnded', cue }),
  });

  function retry(): void {
    setHasCameraFailed(false);
    if (models.status === 'failed') models.retry();
  }

  return { state, dispatch, blocker, isSpeaking, preview, sayBack, retry };
}

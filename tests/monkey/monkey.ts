import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createSeededRandom } from '@/dev/stand-ins/seeded-random';
import type { StandIns } from '@/dev/stand-ins/stand-ins';
import type { LifecycleState } from '@/services/types';
import { audioState } from '@/tests/device/fake-expo-audio';
import { getGateQuestion, openGate } from '@/tests/support/parent-area';
import { advanceTime, emitLifecycle, pressBack } from '@/tests/support/render-app';

const SCENES = [
  {},
  { quality: 'dark' },
  { quality: 'blurry' },
  ...['cup', 'shoe', 'chair', 'ball', 'knife'].map((itemKey) => ({ itemKey })),
  ...['red', 'blue'].map((colorKey) => ({ colorKey })),
  { bodyRegion: 'face' },
  { itemKey: 'cup', count: 2 },
];
/** Tapped more often than the others, so that rounds make progress. */
const PLAY_CONTROL_IDS = ['spot-button', 'found-button', 'said-button', 'leave-dialog-cancel'];

function findModal() {
  return screen.UNSAFE_queryAllByType(Modal).findLast((modal) => modal.props.visible !== false);
}

/** The controls that a finger can reach: visible, enabled and not behind a dialog. */
export function listControls() {
  return (findModal() ?? screen.root).findAll(
    (node) =>
      typeof node.type === 'string' &&
      node.props.onAccessibilityTap &&
      node.props.testID !== 'parent-lock' &&
      !node.props['aria-disabled'] &&
      !isHiddenFromAccessibility(node),
  );
}

/** Sends seeded random events to the mounted app. */
export function createMonkey(standIns: StandIns, seed: number) {
  const getRandom = createSeededRandom(seed);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const monkey = {
    lifecycleState: 'active' as LifecycleState,
    hasAnsweredGate: false,
    sendEvent,
    setLifecycle,
    pressSystemBack,
  };

  function pressElement(element) {
    if (element.props.testID === 'gate-submit') {
      const [left, right] = getGateQuestion().match(/\d/g).map(Number);
      monkey.hasAnsweredGate ||=
        within(screen.getByTestId('gate-answer')).queryByText(`${left * right}`) !== null;
    }
    fireEvent.press(element);
  }

  async function tapControl(candidates = listControls()) {
    if (candidates.length > 0) pressElement(pickItem(candidates));
    await advanceTime(pickItem([0, 100, 500]));
  }

  async function tapPlayControl() {
    const controls = listControls();
    const playControls = controls.filter(({ props }) => PLAY_CONTROL_IDS.includes(props.testID));
    standIns.setScene(pickItem(SCENES));
    await tapControl(playControls.length > 0 ? playControls : controls);
  }

  /** Two fingers land before React renders again; on the same control this is a double tap. */
  async function tapTwice() {
    const controls = listControls().filter(({ props }) => props.testID !== 'gate-submit');
    const first = pickItem(controls);
    const second = pickItem([first, pickItem(controls)]);
    if (first) await act(async () => [first, second].forEach(pressElement));
    await advanceTime();
  }

  function tapFlag() {
    return tapControl(listControls().filter(({ props }) => props.testID === 'language-button'));
  }

  async function holdLock() {
    if (screen.queryByTestId('parent-lock') && !findModal()) await openGate();
  }

  async function pressSystemBack() {
    const modal = findModal();
    if (modal) await act(async () => modal.props.onRequestClose());
    else await pressBack();
    await advanceTime();
  }

  async function finishClips() {
    for (let lineIndex = 0; lineIndex < 4; lineIndex++) {
      const players = audioState.players.filter((player) => player.isPlaying);
      await act(async () =>
        players.forEach((player) => player.emitStatus({ didJustFinish: true })),
      );
    }
  }

  async function waitForTimers() {
    standIns.microphoneMeter.levelDb = pickItem([-60, -20, NaN, null]);
    await act(() => jest.advanceTimersByTimeAsync(pickItem([300, 2000, 7000])));
  }

  async function setLifecycle(state: LifecycleState) {
    monkey.lifecycleState = state;
    await emitLifecycle(standIns, state);
  }

  function leaveApp() {
    return setLifecycle(pickItem(['inactive', 'background']));
  }

  function returnToApp() {
    jest.setSystemTime(Date.now() + pickItem([1, 1, 1, 11]) * 60_000);
    return setLifecycle('active');
  }

  const weightedActions = [
    [tapControl, 7],
    [tapPlayControl, 9],
    [tapTwice, 3],
    [tapFlag, 1],
    [holdLock, 2],
    [pressSystemBack, 2],
    [finishClips, 3],
    [waitForTimers, 2],
    [leaveApp, 1],
  ].flatMap(([action, weight]) => Array(weight).fill(action));

  /** Returns the event's name. */
  async function sendEvent() {
    const action = monkey.lifecycleState === 'active' ? pickItem(weightedActions) : returnToApp;
    await action();
    return action.name;
  }

  return monkey;
}

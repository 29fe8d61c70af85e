import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { NO_ENTITLEMENT } from '@/dev/fakeBilling';
import { createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import type { StandIns } from '@/dev/stand-ins/stand-ins';
import {
  advanceTime,
  emitLifecycle,
  pressControl,
  readStoredData,
  renderHome,
} from '@/tests/support/render-app';

const NOT_ENTITLED = { billing: { entitlement: NO_ENTITLEMENT } };

function listSpokenLines({ audioOutput }: StandIns) {
  return audioOutput.utterances.flatMap(({ language, lines }) =>
    lines.map(({ id }) => `${language}:${id}`),
  );
}

async function listStartedModes(standIns: StandIns) {
  await advanceTime(1500);
  return (await readStoredData(standIns)).sessions.map(({ mode }) => mode);
}

/** `fireGestureHandler` always activates a gesture, so it cannot play an unfinished hold. */
function emitLockTransition(oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId('parent-lock');
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
}

describe('greeting', () => {
  test('is spoken again in the next language', async () => {
    const standIns = await renderHome();

    await pressControl('language-button');

    expect(listSpokenLines(standIns)).toEqual(['en:shared.homeGreeting', 'es:shared.homeGreeting']);
  });

  test.each(['{{name}}', '$t(home.invitation)', '<b>', "D'Arcy", '$&', 'مريم'])(
    'shows the name %s as text',
    async (name) => {
      await renderHome({ data: { profiles: [createSampleProfile({ name })] } });

      expect(screen.getByText(`Hi, ${name}!`)).toBeOnTheScreen();
    },
  );

  test('has a muted icon when sound is off', async () => {
    await renderHome({ data: { settings: { soundOn: false } } });

    expect(screen.getByTestId('muted-icon')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  test("speak the mode's name", async () => {
    const standIns = await renderHome();

    await pressControl('tile-colors');

    expect(listSpokenLines(standIns).at(-1)).toBe('en:mode.colors');
  });

  test('give one haptic tap for a tap gesture', async () => {
    const standIns = await renderHome();

    await act(async () => fireGestureHandler(getByGestureTestId('tile-colors')));

    expect(standIns.system.hapticCount).toBe(1);
  });

  test('open on a screen reader action', async () => {
    const standIns = await renderHome();

    fireEvent(screen.getByRole('button', { name: 'Colors' }), 'accessibilityAction');

    expect(await listStartedModes(standIns)).toEqual(['colors']);
  });

  test('start only the last of several quickly tapped modes', async () => {
    const standIns = await renderHome();

    await pressControl('tile-colors');
    await pressControl('tile-clothes');
    await pressControl('tile-clothes');

    expect(await listStartedModes(standIns)).toEqual(['clothes']);
  });

  test('open although the clip of the name never ends', async () => {
    const standIns = await renderHome({ audio: { lineDurationMs: 60_000 } });

    await pressControl('tile-stories');
    await advanceTime(1500);

    expect(listSpokenLines(standIns)).toContain('en:shared.pickStory');
  });

  test('mark Explore until the camera is allowed in the system settings', async () => {
    const standIns = await renderHome({ camera: { permission: 'denied' } });
    expect(screen.getByTestId('tile-explore')).toHaveAccessibleName('Explore, needs the camera');

    standIns.camera.permission = 'granted';
    await emitLifecycle(standIns, 'active');

    expect(screen.getByTestId('tile-explore')).toHaveAccessibleName('Explore');
  });
});

describe('without an entitlement', () => {
  test('a locked tile asks for a grown-up and starts no round', async () => {
    const standIns = await renderHome(NOT_ENTITLED);

    await pressControl('tile-colors');

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
    expect(await listStartedModes(standIns)).toEqual([]);
  });

  test('the card leads to the gate', async () => {
    await renderHome(NOT_ENTITLED);
    await pressControl('tile-colors');

    await pressControl('ask-grown-up-continue');

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });

  test('Explore opens', async () => {
    const standIns = await renderHome(NOT_ENTITLED);

    await pressControl('tile-explore');

    expect(await listStartedModes(standIns)).toEqual(['explore']);
  });

  test('a tile tapped during the first store check waits for the reply', async () => {
    await renderHome({ billing: { entitlement: NO_ENTITLEMENT, latencyMs: 3000 } });

    await pressControl('tile-colors');
    await advanceTime(3500);

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
  });
});

describe('player switching', () => {
  test('needs no gate with three profiles', async () => {
    const profiles = createSampleProfiles(3);
    await renderHome({ data: { profiles } });

    await pressControl('switch-player');
    await pressControl(`player-${profiles[1]?.id}`);

    expect(screen.getByText('Hi, Leo!')).toBeOnTheScreen();
  });

  test('needs the gate with four profiles', async () => {
    await renderHome({ data: { profiles: createSampleProfiles(4) } });

    await pressControl('switch-player');

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('opens the gate after a completed hold', async () => {
    await renderHome();

    await act(async () => fireGestureHandler(getByGestureTestId('parent-lock')));

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });

  test('shows progress while it is held', async () => {
    await renderHome();

    emitLockTransition(State.UNDETERMINED, State.BEGAN);

    expect(screen.getByTestId('parent-lock-progress')).toBeOnTheScreen();
  });

  test('only shows its instruction after a short press', async () => {
    await renderHome();

    emitLockTransition(State.UNDETERMINED, State.BEGAN);
    emitLockTransition(State.BEGAN, State.FAILED);

    expect(screen.getByText('Grown-ups: press and hold')).toBeOnTheScreen();
  });

  test('opens the gate on a screen reader action', async () => {
    await renderHome();

    fireEvent(screen.getByTestId('parent-lock'), 'accessibilityAction');
    await advanceTime();

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });
});

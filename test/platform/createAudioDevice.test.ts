import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createAudioDevice } from '../../src/platform/createAudioDevice';
import { FAKE_PLATFORMS } from '../fakes/FakePlatform';

/** Runs the adapter on a model of react-native-audio-api's focus, session and route handling. */
function createAudioFixture(platform) {
  const system = { hasFocus: false, focusRequestCount: 0, portType: 'Speaker', session: null };
  const listeners = {};
  const audioLibrary = {
    AudioContext: class {
      state = 'suspended';
      async resume() {
        this.state = 'running';
      }
      async suspend() {
        this.state = 'suspended';
      }
    },
    AudioManager: {
      setAudioSessionOptions: (options) => (system.session = options),
      addSystemEventListener: (name, listener) => (listeners[name] = listener),
      observeAudioInterruptions: (isEnabled) => {
        system.hasFocus = isEnabled;
        system.focusRequestCount += Number(isEnabled);
      },
      getDevicesInfo: async () => ({
        currentOutputs: platform === 'ios' ? [{ category: system.portType }] : [],
      }),
    },
    decodeAudioData: async (uri, sampleRate) => {
      if (uri.endsWith('.mov')) throw new Error('Failed to decode audio data.');
      return { sampleRate, numberOfChannels: 2, getChannelData: (index) => Float32Array.of(index) };
    },
  };
  const appState = { addEventListener: (_name, listener) => (listeners.appState = listener) };
  const audioDevice = createAudioDevice(audioLibrary, appState);
  const events = [];
  audioDevice.subscribeToInterruption(() => events.push('interruption'));
  audioDevice.subscribeToRouteChange((route) => events.push(route));

  function simulateCall() {
    system.hasFocus = false;
    if (platform === 'ios') audioDevice.context.state = 'suspended';
    listeners.interruption({ type: 'began' });
    listeners.interruption({ type: 'ended' });
  }

  async function simulateRouteChange(portType, reason) {
    system.portType = portType;
    listeners.routeChange({ reason });
    await flushMicrotasks();
  }

  return {
    audioDevice,
    system,
    events,
    simulateCall,
    simulateRouteChange,
    setAppState: listeners.appState,
  };
}

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  test('requests audio focus once for repeated activation', async () => {
    const { audioDevice, system } = createAudioFixture(platform);

    await audioDevice.activate();
    await audioDevice.activate();

    expect(system.focusRequestCount).toBe(1);
  });

  test('reports a call as one interruption', () => {
    const { events, simulateCall } = createAudioFixture(platform);

    simulateCall();

    expect(events).toEqual(['interruption']);
  });

  test.each([
    ['background', { state: 'suspended', hasFocus: false }],
    ['inactive', { state: 'running', hasFocus: true }],
  ])('in the app state %s, has %j', async (appState, expected) => {
    const { audioDevice, system, setAppState } = createAudioFixture(platform);
    await audioDevice.activate();

    setAppState(appState);

    expect({ state: audioDevice.context.state, hasFocus: system.hasFocus }).toEqual(expected);
  });

  test('recovers from the background on the next activation', async () => {
    const { audioDevice, system, setAppState } = createAudioFixture(platform);
    await audioDevice.activate();
    setAppState('background');

    await audioDevice.activate();

    expect(system.hasFocus).toBe(true);
    expect(audioDevice.context.state).toBe('running');
  });

  test('recovers from a call on the next activation', async () => {
    const { audioDevice, system, simulateCall } = createAudioFixture(platform);
    await audioDevice.activate();
    simulateCall();

    await audioDevice.activate();

    expect(system.hasFocus).toBe(true);
    expect(audioDevice.context.state).toBe('running');
  });
});

test('configures the iOS session as the video player does', () => {
  expect(createAudioFixture('ios').system.session).toEqual({
    iosCategory: 'playback',
    iosMode: 'moviePlayback',
    iosOptions: ['mixWithOthers'],
  });
});

test.each([
  ['Speaker', 'speaker'],
  ['Headphones', 'wired'],
  ['USBAudio', 'wired'],
  ['BluetoothA2DPOutput', 'bluetooth'],
  ['BluetoothLE', 'bluetooth'],
])('reports the iOS port %s as %s', async (portType, expectedRoute) => {
  const { events, simulateRouteChange } = createAudioFixture('ios');

  await simulateRouteChange(portType, 'NewDeviceAvailable');

  expect(events).toEqual([expectedRoute]);
});

test('reports disconnected headphones as an interruption', async () => {
  const { events, simulateRouteChange } = createAudioFixture('ios');

  await simulateRouteChange('Speaker', 'OldDeviceUnavailable');

  expect(events).toEqual(['interruption', 'speaker']);
});

test('reports no route on Android', async () => {
  expect(await createAudioFixture('android').audioDevice.getRoute()).toBeNull();
});

test.each([
  ['file:///a.mp4', { sampleRateHz: 8000, channels: [Float32Array.of(0), Float32Array.of(1)] }],
  ['file:///a.mov', null],
])('decodes %s to %j', async (uri, expectedAudio) => {
  expect(await createAudioFixture('ios').audioDevice.decodePcm(uri, 8000)).toEqual(expectedAudio);
});

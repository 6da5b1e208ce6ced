import type { AppState } from 'react-native';
import type * as AudioApi from 'react-native-audio-api';

import type { PcmAudio } from '../domain/audio/pcmAudio';
import type { AudioRoute } from '../domain/latency/latencyProfile';
import { Emitter } from '../domain/primitives/Emitter';
import type { AudioDevice } from '../services/AudioDevice';

type AudioLibrary = Pick<typeof AudioApi, 'AudioContext' | 'AudioManager' | 'decodeAudioData'>;

/** `portType` is an AVAudioSession.Port value, such as `BluetoothA2DPOutput` or `USBAudio`. */
function classifyPortType(portType: string): AudioRoute {
  if (portType === 'Speaker' || portType === 'Receiver') return 'speaker';
  return portType.startsWith('Bluetooth') || portType === 'AirPlay' ? 'bluetooth' : 'wired';
}

function convertToPcm(buffer: AudioApi.AudioBuffer): PcmAudio {
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
    buffer.getChannelData(channelIndex),
  );
  return { sampleRateHz: buffer.sampleRate, channels };
}

/** Creates the app's one audio context. Its system listeners last as long as the process. */
export function createAudioDevice(
  { AudioContext, AudioManager, decodeAudioData }: AudioLibrary,
  appState: Pick<typeof AppState, 'addEventListener'>,
): AudioDevice {
  // expo-video applies the same options, so neither library reconfigures the iOS session.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'moviePlayback',
    iosOptions: ['mixWithOthers'],
  });
  const context = new AudioContext();
  const interruptions = new Emitter();
  const routeChanges = new Emitter<AudioRoute>();
  let hasAudioFocus = false;

  async function getRoute(): Promise<AudioRoute | null> {
    // Android leaves currentOutputs empty.
    const { currentOutputs } = await AudioManager.getDevicesInfo();
    return currentOutputs.length === 0 ? null : classifyPortType(currentOutputs[0].category);
  }

  async function emitRoute(): Promise<void> {
    const route = await getRoute();
    if (route !== null) routeChanges.emit(route);
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type !== 'began') return;
    hasAudioFocus = false;
    interruptions.emit();
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    // iOS pauses the video player when headphones disconnect.
    if (reason === 'OldDeviceUnavailable') interruptions.emit();
    emitRoute().catch(console.warn);
  });
  appState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    // Android would keep the audio focus and render silence, which drains the battery.
    AudioManager.observeAudioInterruptions(false);
    hasAudioFocus = false;
    context.suspend().catch(console.warn);
  });

  return {
    context,
    getRoute,
    subscribeToInterruption: interruptions.subscribe,
    subscribeToRouteChange: routeChanges.subscribe,
    async activate() {
      // On Android this call is the audio focus request. On iOS it disables automatic recovery.
      if (!hasAudioFocus) AudioManager.observeAudioInterruptions(true);
      hasAudioFocus = true;
      // resume also reactivates the iOS session.
      if (context.state !== 'running') await context.resume();
    },
    decodeBuffer: (uri) => context.decodeAudioData(uri),
    decodePcm: (uri, sampleRateHz) =>
      decodeAudioData(uri, sampleRateHz).then(convertToPcm, () => null),
  };
}

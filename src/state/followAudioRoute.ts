import type { AudioRoute } from '../domain/latency/latencyProfile';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { AudioDevice } from '../services/AudioDevice';
import type { PreferencesStore } from './preferencesStore';

/**
 * Selects the latency profile of each route that the OS reports. Otherwise the user's choice stays.
 */
export function followAudioRoute(
  audioDevice: AudioDevice,
  preferencesStore: PreferencesStore,
  onError: (error: unknown) => void,
): Unsubscribe {
  function selectRoute(audioRoute: AudioRoute | null): void {
    const { settings, actions } = preferencesStore.getState();
    if (audioRoute !== null && audioRoute !== settings.audioRoute) {
      actions.updateSettings({ audioRoute });
    }
  }

  audioDevice.getRoute().then(selectRoute, onError);
  return audioDevice.subscribeToRouteChange(selectRoute);
}

import type { AudioMixer } from '../audio/AudioMixer';
import { NOTE_TYPES, type NoteType } from '../domain/pad/noteStyle';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { Preferences } from '../domain/settings';
import type { Services } from '../services/Services';
import type { Storage } from '../storage/Storage';
import type { PreferencesStore } from './preferencesStore';
import { resolveSoundUri } from './resolveSoundUri';

interface Dependencies {
  services: Services;
  storage: Storage;
  preferencesStore: PreferencesStore;
  onError: (error: unknown) => void;
}

/** Loads the mixer's sounds and keeps them and its volumes equal to the preferences. */
export function connectAudioMixer(
  audioMixer: AudioMixer,
  { services, storage, preferencesStore, onError }: Dependencies,
): Unsubscribe {
  async function loadMetronomeSound(): Promise<void> {
    await audioMixer.loadSound('metronome', await services.loadAssetUri('metronome-click'));
  }

  async function loadNoteSound(type: NoteType, soundRef: string): Promise<void> {
    const uri = await resolveSoundUri(services, storage, soundRef);
    const isStillSelected = preferencesStore.getState().noteStyles[type].soundRef === soundRef;
    if (isStillSelected) await audioMixer.loadSound(type, uri);
  }

  function applyPreferences({ settings, noteStyles }: Preferences, previous?: Preferences): void {
    audioMixer.setVolume('metronome', settings.metronomeVolume);
    for (const type of NOTE_TYPES) {
      const { volume, soundRef } = noteStyles[type];
      audioMixer.setVolume(type, volume);
      if (soundRef !== previous?.noteStyles[type].soundRef) {
        loadNoteSound(type, soundRef).catch(onError);
      }
    }
  }

  loadMetronomeSound().catch(onError);
  applyPreferences(preferencesStore.getState());
  return preferencesStore.subscribe(applyPreferences);
}

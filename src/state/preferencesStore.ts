import { immer } from 'zustand/middleware/immer';
import { createStore } from 'zustand/vanilla';

import type { AudioRoute, LatencyProfile } from '../domain/latency/latencyProfile';
import type { NoteStyle, NoteType } from '../domain/pad/noteStyle';
import type { Preferences, Settings } from '../domain/settings';
import type { ReadonlyStore } from '../playback/ReadonlyStore';
import type { Storage } from '../storage/Storage';
import { PatchWriter } from './PatchWriter';

/** The `update` actions apply at once and persist in the background. */
export interface PreferenceActions {
  updateSettings: (patch: Partial<Settings>) => void;
  updateNoteStyle: (type: NoteType, patch: Partial<NoteStyle>) => void;
  /** Applies once stored, and rejects when the write fails. */
  setLatencyProfile: (route: AudioRoute, profile: LatencyProfile | null) => Promise<void>;
  /** Reads each `soundRef` again, because deleting a custom sound resets those that used it. */
  reloadSoundRefs: () => Promise<void>;
}

interface PreferencesState extends Preferences {
  actions: PreferenceActions;
}

export type PreferencesStore = ReadonlyStore<PreferencesState>;

export async function createPreferencesStore(
  repository: Storage['preferences'],
  onSaveError: (error: unknown) => void,
): Promise<PreferencesStore> {
  const preferences = await repository.getPreferences();

  const createStyleWriter = (type: NoteType): PatchWriter<NoteStyle> =>
    new PatchWriter((patch) => repository.updateNoteStyle(type, patch), onSaveError);
  const styleWriters = {
    tap: createStyleWriter('tap'),
    hold: createStyleWriter('hold'),
    flick: createStyleWriter('flick'),
  };
  const settingsWriter = new PatchWriter<Settings>(
    (patch) => repository.updateSettings(patch),
    onSaveError,
  );

  return createStore<PreferencesState>()(
    immer((setState) => ({
      ...preferences,
      actions: {
        updateSettings: (patch) => {
          setState((state) => {
            Object.assign(state.settings, patch);
          });
          settingsWriter.enqueuePatch(patch);
        },
        updateNoteStyle: (type, patch) => {
          setState((state) => {
            Object.assign(state.noteStyles[type], patch);
          });
          styleWriters[type].enqueuePatch(patch);
        },
        setLatencyProfile: async (route, profile) => {
          await repository.setLatencyProfile(route, profile);
          setState((state) => {
            state.latencyProfiles[route] = profile;
          });
        },
        reloadSoundRefs: async () => {
          const { noteStyles } = await repository.getPreferences();
          setState((state) => {
            for (const { type, soundRef } of Object.values(noteStyles)) {
              state.noteStyles[type].soundRef =
                styleWriters[type].getUnsavedPatch().soundRef ?? soundRef;
            }
          });
        },
      },
    })),
  );
}

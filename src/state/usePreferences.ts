import { useStore } from 'zustand';

import type { Preferences } from '../domain/settings';
import type { PreferenceActions } from './preferencesStore';
import { useRuntime } from './useRuntime';

export function usePreferences<Value>(selector: (preferences: Preferences) => Value): Value {
  return useStore(useRuntime().preferencesStore, selector);
}

export function usePreferenceActions(): PreferenceActions {
  return useRuntime().preferencesStore.getState().actions;
}

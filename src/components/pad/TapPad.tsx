import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GestureSoundPlayer } from '../../audio/GestureSoundPlayer';
import { shouldMutePadSounds } from '../../domain/latency/padSoundMuting';
import type { GestureListener } from '../../domain/pad/gestureEvent';
import { usePreferences } from '../../state/usePreferences';
import { useRuntime } from '../../state/useRuntime';
import { NoteEffects, type NoteEffectsHandle } from './NoteEffects';
import { usePadGestures } from './usePadGestures';

/**
 * Android sends every finger to the first finger's view, so a palm beside the video would disable
 * the pad. The pad therefore receives, and ignores, touches up to the nearest clipping ancestor.
 */
const LETTERBOX_HIT_SLOP_PT = 1000;

/** Covers its parent with a transparent surface that plays a sound and an effect for each gesture. */
export function TapPad({ onGesture }: { onGesture: GestureListener }): ReactElement {
  const { audioMixer, errorReporter } = useRuntime();
  const isMuted = usePreferences(shouldMutePadSounds);
  const [soundPlayer] = useState(() => new GestureSoundPlayer(audioMixer));
  const effectsRef = useRef<NoteEffectsHandle>(null);

  const activateAudio = useCallback(() => {
    audioMixer.activate().catch(errorReporter.reportAudioError);
  }, [audioMixer, errorReporter]);
  useFocusEffect(activateAudio);

  const padProps = usePadGestures((event) => {
    soundPlayer.playGesture(event, isMuted);
    effectsRef.current?.showGesture(event);
    onGesture(event);
    // The audio context does not resume by itself after an interruption.
    if (event.phase === 'start') activateAudio();
  });

  return (
    <View
      {...padProps}
      accessible
      role="button"
      aria-label="Tap pad"
      accessibilityHint="Tap, hold or flick to play a note"
      hitSlop={LETTERBOX_HIT_SLOP_PT}
      style={[styles.pad, padProps.style]}
    >
      <NoteEffects ref={effectsRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { position: 'absolute', inset: 0 },
});

import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { NOTE_TYPES } from '../../domain/pad/noteStyle';
import { usePreferences } from '../../state/usePreferences';
import { NoteEffect } from './NoteEffect';
import { NoteEffectPool } from './NoteEffectPool';

export interface NoteEffectsHandle {
  showGesture(event: GestureEvent): void;
}

/** Covers its parent and draws live or replayed gestures in the user's note styles. */
export function NoteEffects({ ref }: { ref: Ref<NoteEffectsHandle> }): ReactElement {
  const noteStyles = usePreferences((preferences) => preferences.noteStyles);
  const [pool] = useState(() => new NoteEffectPool());
  const padSize = useSharedValue({ width: 0, height: 0 });

  useImperativeHandle(ref, () => pool, [pool]);

  return (
    <View
      aria-hidden
      testID="note-effects"
      style={styles.layer}
      onLayout={({ nativeEvent: { layout } }) =>
        padSize.set({ width: layout.width, height: layout.height })
      }
    >
      {NOTE_TYPES.map((type) =>
        pool.effectRefs[type].map((effectRef, index) => (
          <NoteEffect key={index} ref={effectRef} noteStyle={noteStyles[type]} padSize={padSize} />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

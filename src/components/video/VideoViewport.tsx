import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';

import { COLORS } from '../../ui/tokens';

interface VideoViewportProps {
  VideoSurface: ComponentType;
  /** Width divided by height of the video as displayed. */
  aspectRatio: number;
  isMirrored: boolean;
  /** Laid out in the displayed video rectangle, and never mirrored. */
  children?: ReactNode;
}

function getFittedSize(bounds: LayoutRectangle | null, aspectRatio: number): ViewStyle {
  if (bounds === null) return { width: '100%', height: '100%' };
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Fills its parent and centers the whole video in it. */
export function VideoViewport({
  VideoSurface,
  aspectRatio,
  isMirrored,
  children,
}: VideoViewportProps): ReactElement {
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);

  return (
    <View style={styles.viewport} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <View style={getFittedSize(bounds, aspectRatio)}>
        <View testID="video-surface" style={[styles.surface, isMirrored && styles.mirrored]}>
          <VideoSurface />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.letterbox,
  },
  // Android's video view would consume touches and turn further fingers into cancels.
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

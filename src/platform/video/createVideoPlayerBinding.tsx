import type * as ExpoVideo from 'expo-video';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { VideoPlayerBinding } from '../../services/VideoPlayer';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';

export function createVideoPlayerBinding({
  createVideoPlayer,
  VideoView,
}: Pick<typeof ExpoVideo, 'createVideoPlayer' | 'VideoView'>): VideoPlayerBinding {
  // By default Android matches the display to the video, which can cap the whole UI at 30 Hz.
  const nativePlayer = createVideoPlayer(null, { videoChangeFrameRateStrategy: 'off' });

  function VideoSurface(): ReactElement {
    return (
      <View style={styles.wrapper}>
        <VideoView
          player={nativePlayer}
          style={StyleSheet.absoluteFill}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView can ignore the mirror transform.
          surfaceType="textureView"
        />
      </View>
    );
  }

  return { videoPlayer: new ExpoVideoPlayer(nativePlayer, Platform.OS), VideoSurface };
}

const styles = StyleSheet.create({
  // Android's video view consumes touches and turns additional fingers into cancels.
  wrapper: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

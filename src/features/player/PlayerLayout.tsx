import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { COLORS } from '../../ui/tokens';
import { ControlRegistry, ControlRegistryContext } from '../../ui/touch/ControlRegistry';
import { MultiTouchContext } from '../../ui/touch/MultiTouchPressable';
import { OverlayControls } from './overlay/OverlayControls';
import { QueryRetainer } from './overlay/QueryRetainer';
import { ControlPanel } from './panel/ControlPanel';
import { PlayerHeader } from './panel/PlayerHeader';
import { usePlayer, usePractice } from './usePlayer';
import { VideoArea } from './VideoArea';

/**
 * A landscape recording on an upright screen sits above a control panel. Otherwise the video fills
 * the screen under floating controls. VideoArea stays mounted through a rotation.
 */
export function PlayerLayout(): ReactNode {
  const navigation = useNavigation();
  const { session } = usePlayer();
  const isLandscape = useIsLandscape();
  const isPortraitVideo = usePractice(({ video }) => video.heightPx > video.widthPx);
  const isFullScreen = isLandscape || isPortraitVideo;
  const [controlRegistry] = useState(() => new ControlRegistry());
  const padTouchCountRef = useRef(0);
  const hasPadTouch = useCallback(() => padTouchCountRef.current > 0, []);

  useEffect(() => {
    navigation.setOptions({
      statusBarHidden: isFullScreen,
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
    });
  }, [isFullScreen, navigation]);

  function trackGesture(event: GestureEvent): void {
    if (event.phase === 'start') padTouchCountRef.current += 1;
    if (event.phase === 'end') padTouchCountRef.current -= 1;
    session.handleGesture(event);
  }

  return (
    <MultiTouchContext value={hasPadTouch}>
      <ControlRegistryContext value={isFullScreen ? controlRegistry : null}>
        <View style={styles.screen}>
          {!isFullScreen && <PlayerHeader />}
          <VideoArea isFullScreen={isFullScreen} onGesture={trackGesture} />
          {isFullScreen ? <OverlayControls /> : <ControlPanel />}
          <QueryRetainer />
        </View>
      </ControlRegistryContext>
    </MultiTouchContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});

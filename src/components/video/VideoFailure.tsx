import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { COLORS, MAX_COMPACT_FONT_SCALE, SPACING } from '../../ui/tokens';

/** Replaces a video that failed to load, on a screen that works without it. */
export function VideoFailure({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.failure}>
      <Icon icon={VideoOff} sizePt={28} />
      <Text
        color={COLORS.textSecondary}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`The video file is missing or can’t be played. ${message}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: COLORS.surface,
  },
});

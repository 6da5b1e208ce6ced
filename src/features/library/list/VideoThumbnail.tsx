import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Video } from '../../../domain/video';
import { useServices } from '../../../state/useServices';
import { formatDuration } from '../../../ui/formatting/formatTime';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';

/** The icon shows through when the image is missing. */
export function VideoThumbnail({ video }: { video: Video }): ReactNode {
  const { fileStore } = useServices();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={Film} color={COLORS.textTertiary} />
      {video.thumbUri !== null && (
        <Image
          source={{ uri: fileStore.getUri(video.thumbUri) }}
          recyclingKey={video.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.duration}>
        <Text variant="caption" weight="semibold" isCompact>
          {formatDuration(video.durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '36%',
    maxWidth: 128,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: COLORS.surface,
  },
  duration: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: COLORS.overVideo,
  },
});

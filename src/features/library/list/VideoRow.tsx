import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../state/useServices';
import type { VideoListItem } from '../../../storage/repositories/VideoRepository';
import { IconButton } from '../../../ui/buttons/IconButton';
import { formatDuration } from '../../../ui/formatting/formatTime';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { SwipeableRow } from '../../../ui/lists/SwipeableRow';
import { Text } from '../../../ui/Text';
import { COLORS, GUTTER_PT } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoRowProps {
  video: VideoListItem;
  isFileMissing: boolean;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

/** In a narrower window the title needs the room, and a swipe or long press reveals the actions. */
const MIN_OPTIONS_BUTTON_WINDOW_WIDTH_PT = 540;

export function VideoRow({
  video,
  isFileMissing,
  onOpen,
  onRename,
  onDelete,
}: VideoRowProps): ReactNode {
  const { hostClock } = useServices();
  const { formatBpm, formatCount, formatRelativeDate } = useFormatter();
  const hasOptionsButton = useWindowDimensions().width >= MIN_OPTIONS_BUTTON_WINDOW_WIDTH_PT;

  const details = [
    video.takeCount === 0 ? 'No takes yet' : formatCount(video.takeCount, 'take'),
    ...(video.bpm === null ? [] : [formatBpm(video.bpm)]),
  ];
  const dateVerb = video.lastOpenedAt === null ? 'Imported' : 'Opened';
  const date = formatRelativeDate(
    video.lastOpenedAt ?? video.importedAt,
    hostClock.getUnixTimeMs(),
  );
  const status = isFileMissing ? 'Video file missing' : `${dateVerb} ${date}`;
  const label = [video.title, formatDuration(video.durationMs), ...details, status].join(', ');

  return (
    <View style={styles.spacing}>
      <SwipeableRow itemId={video.id} onRename={onRename} onDelete={onDelete}>
        {(rowActionProps) => (
          <View style={styles.row}>
            <Pressable {...rowActionProps} aria-label={label} onPress={onOpen} style={styles.video}>
              <VideoThumbnail video={video} />
              <View style={styles.texts}>
                <Text variant="heading" numberOfLines={2}>
                  {video.title}
                </Text>
                <Text variant="small" color={COLORS.textSecondary}>
                  {details.join(' · ')}
                </Text>
                <Text variant="small" color={isFileMissing ? COLORS.error : COLORS.textTertiary}>
                  {status}
                </Text>
              </View>
            </Pressable>
            {hasOptionsButton && (
              <IconButton
                icon={Ellipsis}
                label={`Options for ${video.title}`}
                variant="plain"
                onPress={rowActionProps.onLongPress}
              />
            )}
          </View>
        )}
      </SwipeableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { paddingVertical: 10, paddingRight: GUTTER_PT },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The left gutter is inside the row, so that a swipe slides it to the edge of the screen.
  video: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingLeft: GUTTER_PT },
  texts: { flex: 1, gap: 2 },
});

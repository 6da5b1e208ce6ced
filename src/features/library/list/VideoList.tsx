import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemAction } from '../../../components/dialogs/ItemDialogs';
import { filterVideos, sortVideos } from '../../../domain/library/videoList';
import { usePreferences } from '../../../state/usePreferences';
import { useRuntime } from '../../../state/useRuntime';
import { useServices } from '../../../state/useServices';
import type { VideoListItem } from '../../../storage/repositories/VideoRepository';
import { Message } from '../../../ui/display/Message';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { GUTTER_PT, SPACING } from '../../../ui/tokens';
import { VideoDialogs } from './VideoDialogs';
import { VideoRow } from './VideoRow';

interface VideoListProps {
  videos: readonly VideoListItem[];
  searchText: string;
  onOpenVideo: (videoId: string) => void;
  onOpenMoreApps: () => void;
}

export function VideoList({
  videos,
  searchText,
  onOpenVideo,
  onOpenMoreApps,
}: VideoListProps): ReactNode {
  const { storage } = useRuntime();
  const { locale } = useServices().deviceInfo;
  const sortOrder = usePreferences(({ settings }) => settings.librarySortOrder);
  const [action, setAction] = useState<ItemAction<VideoListItem> | null>(null);
  const { data: idsWithoutFile = [] } = useQuery({
    queryKey: ['videoIdsWithoutFile'],
    queryFn: storage.videos.listVideoIdsWithoutFile,
  });

  const sortedVideos = useMemo(
    () => sortVideos(videos, sortOrder, locale),
    [videos, sortOrder, locale],
  );
  const matchingVideos = useMemo(
    () => filterVideos(sortedVideos, searchText),
    [sortedVideos, searchText],
  );

  return (
    <>
      <FlashList
        // A new order starts at the top.
        key={sortOrder}
        data={matchingVideos}
        keyExtractor={(video) => video.id}
        // Otherwise a video that moves to the first row is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponentStyle={styles.noResults}
        renderItem={({ item: video }) => (
          <VideoRow
            video={video}
            isFileMissing={idsWithoutFile.includes(video.id)}
            onOpen={() => onOpenVideo(video.id)}
            onRename={() => setAction({ type: 'rename', item: video })}
            onDelete={() => setAction({ type: 'delete', item: video })}
          />
        )}
        ListEmptyComponent={
          <Message
            icon={SearchX}
            title="No videos found"
            message="No title matches your search. Check the spelling or try fewer words."
          />
        }
        ListFooterComponent={
          matchingVideos.length === 0 ? null : (
            <Card isList style={styles.moreApps}>
              <ListRow title="More apps" icon={LayoutGrid} hasChevron onPress={onOpenMoreApps} />
            </Card>
          )
        }
      />
      <VideoDialogs action={action} onClose={() => setAction(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  noResults: { padding: SPACING.xxl },
  moreApps: { marginVertical: 10, marginHorizontal: GUTTER_PT },
});

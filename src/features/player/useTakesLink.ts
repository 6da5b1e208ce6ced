import { useRouter } from 'expo-router';

import { useTakeListQuery } from '../../state/queries';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { usePractice } from './usePlayer';

interface TakesLink {
  /** Undefined while the video has no takes. */
  takeCountText: string | undefined;
  openTakes: () => void;
}

export function useTakesLink(): TakesLink {
  const router = useRouter();
  const { formatNumber } = useFormatter();
  const videoId = usePractice(({ video }) => video.id);
  const takeCount = useTakeListQuery(videoId).data?.length ?? 0;
  return {
    takeCountText: takeCount > 0 ? formatNumber(takeCount) : undefined,
    openTakes: () => router.navigate(`/videos/${videoId}/takes`),
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AudioAnalysis } from '../domain/audio/audioAnalysis';
import type { AudioRoute } from '../domain/latency/latencyProfile';
import type { CustomSound } from '../domain/pad/customSound';
import type { LoopSection } from '../domain/practice/loopSection';
import type { ReferenceChart } from '../domain/reference/referenceChart';
import type { Take, TakeDetail } from '../domain/take';
import type { VideoListItem } from '../storage/repositories/VideoRepository';
import type { Storage, StorageTopic } from '../storage/Storage';
import { useRuntime } from './useRuntime';

/** Reads from one repository, and again after each write that reports `topic`. */
function useRepositoryQuery<Topic extends StorageTopic, Data>(
  [topic, ...key]: [Topic, ...(string | null)[]],
  readData: (repository: Storage[Topic]) => Promise<Data>,
): UseQueryResult<Data> {
  const { storage } = useRuntime();
  return useQuery({ queryKey: [topic, ...key], queryFn: () => readData(storage[topic]) });
}

export function useVideoListQuery(): UseQueryResult<VideoListItem[]> {
  return useRepositoryQuery(['videos', 'list'], (videos) => videos.listVideos());
}

export function useTakeListQuery(videoId: string): UseQueryResult<Take[]> {
  return useRepositoryQuery(['takes', 'list', videoId], (takes) => takes.listTakes(videoId));
}

/** `data` is null when `takeId` is null or names no take. */
export function useTakeDetailQuery(takeId: string | null): UseQueryResult<TakeDetail | null> {
  return useRepositoryQuery(['takes', 'detail', takeId], async (takes) =>
    takeId === null ? null : takes.getTakeDetail(takeId),
  );
}

export function useSectionListQuery(videoId: string): UseQueryResult<LoopSection[]> {
  return useRepositoryQuery(['sections', videoId], (sections) => sections.listSections(videoId));
}

export function useReferenceChartQuery(videoId: string): UseQueryResult<ReferenceChart> {
  return useRepositoryQuery(['references', videoId], (references) => references.getChart(videoId));
}

export function useCustomSoundListQuery(): UseQueryResult<CustomSound[]> {
  return useRepositoryQuery(['customSounds'], (customSounds) => customSounds.listSounds());
}

export function useAudioAnalysisQuery(videoId: string): UseQueryResult<AudioAnalysis | null> {
  return useRepositoryQuery(['audioAnalyses', videoId], (analyses) =>
    analyses.getAnalysis(videoId),
  );
}

export function useUncalibratedTakeCountQuery(route: AudioRoute): UseQueryResult<number> {
  return useRepositoryQuery(['takes', 'uncalibratedCount', route], (takes) =>
    takes.countUncalibratedTakes(route),
  );
}

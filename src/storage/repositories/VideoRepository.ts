import { and, count, desc, eq, getTableColumns } from 'drizzle-orm';

import type { BeatGrid } from '../../domain/beatGrid';
import type { PracticeSettings, Video } from '../../domain/video';
import type { FileStore } from '../../services/FileStore';
import type { Database } from '../database/Database';
import { pendingDeletions, takes, videos } from '../database/schema';
import { completePendingDeletions } from '../files/completePendingDeletions';
import { VIDEO_DIRECTORY } from '../files/mediaPaths';

export interface VideoListItem extends Video {
  takeCount: number;
}

export type VideoPatch = Partial<PracticeSettings & Pick<Video, 'title' | 'lastOpenedAt'>>;

export interface VideoRepository {
  /** Newest import first. */
  listVideos(): Promise<VideoListItem[]>;
  listTitles(): Promise<string[]>;
  /** Such a video keeps its row, so that its takes stay readable. */
  listVideoIdsWithoutFile(): Promise<string[]>;
  getVideo(videoId: string): Promise<Video | null>;
  insertVideo(video: Video): Promise<void>;
  updateVideo(videoId: string, patch: VideoPatch): Promise<void>;
  /** Stores `grid` only while `gridSource` is `'default'`. */
  applyDetectedGrid(videoId: string, grid: BeatGrid): Promise<void>;
  /** Deletes the video with its files, takes, sections, reference notes and analysis. */
  deleteVideo(videoId: string): Promise<void>;
}

export function createVideoRepository(database: Database, fileStore: FileStore): VideoRepository {
  return {
    listVideos: () =>
      database.read((session) =>
        session
          .select({ ...getTableColumns(videos), takeCount: count(takes.videoId) })
          .from(videos)
          .leftJoin(takes, and(eq(takes.videoId, videos.id), eq(takes.isFinalized, true)))
          .groupBy(videos.id)
          .orderBy(desc(videos.importedAt)),
      ),

    listTitles: () =>
      database.read(async (session) => {
        const rows = await session.select({ title: videos.title }).from(videos);
        return rows.map((row) => row.title);
      }),

    async listVideoIdsWithoutFile() {
      const rows = await database.read((session) =>
        session.select({ id: videos.id, fileUri: videos.fileUri }).from(videos),
      );
      const existingPaths = new Set(await fileStore.listFiles(VIDEO_DIRECTORY));
      return rows.filter((row) => !existingPaths.has(row.fileUri)).map((row) => row.id);
    },

    getVideo: (videoId) =>
      database.read(
        async (session) =>
          (await session.select().from(videos).where(eq(videos.id, videoId)).get()) ?? null,
      ),

    insertVideo: (video) =>
      database.write(['videos'], async (session) => {
        await session.insert(videos).values(video);
      }),

    updateVideo: (videoId, patch) =>
      database.write(['videos'], async (session) => {
        await session.update(videos).set(patch).where(eq(videos.id, videoId));
      }),

    applyDetectedGrid: (videoId, { bpm, firstBeatMs }) =>
      database.write(['videos'], async (session) => {
        await session
          .update(videos)
          .set({ bpm, firstBeatMs, gridSource: 'detected', isGridAligned: true })
          .where(and(eq(videos.id, videoId), eq(videos.gridSource, 'default')));
      }),

    async deleteVideo(videoId) {
      const paths = await database.write(
        ['videos', 'takes', 'sections', 'references', 'audioAnalyses'],
        async (session) => {
          const video = await session
            .delete(videos)
            .where(eq(videos.id, videoId))
            .returning()
            .get();
          if (video === undefined) return [];
          const videoPaths = [video.fileUri, video.thumbUri].filter((path) => path !== null);
          await session.insert(pendingDeletions).values(videoPaths.map((path) => ({ path })));
          return videoPaths;
        },
      );
      await completePendingDeletions(database, fileStore, paths);
    },
  };
}

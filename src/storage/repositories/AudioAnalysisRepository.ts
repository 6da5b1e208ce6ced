import { eq } from 'drizzle-orm';

import type { AudioAnalysis } from '../../domain/audio/audioAnalysis';
import type { Database } from '../database/Database';
import { audioAnalyses, videos } from '../database/schema';

export interface AudioAnalysisRepository {
  /** Null until the video has been analyzed. */
  getAnalysis(videoId: string): Promise<AudioAnalysis | null>;
  /** Does nothing if the video was deleted during its analysis. */
  saveAnalysis(videoId: string, analysis: AudioAnalysis): Promise<void>;
}

export function createAudioAnalysisRepository(database: Database): AudioAnalysisRepository {
  return {
    getAnalysis: (videoId) =>
      database.read(async (session) => {
        const row = await session
          .select()
          .from(audioAnalyses)
          .where(eq(audioAnalyses.videoId, videoId))
          .get();
        if (row === undefined) return null;
        return { tempo: row.tempo, waveform: row.waveform ?? new Uint8Array() };
      }),

    saveAnalysis: (videoId, analysis) =>
      database.write(['audioAnalyses'], async (session) => {
        const video = await session.select().from(videos).where(eq(videos.id, videoId)).get();
        if (video === undefined) return;
        await session
          .insert(audioAnalyses)
          .values({ ...analysis, videoId })
          .onConflictDoUpdate({ target: audioAnalyses.videoId, set: analysis });
      }),
  };
}

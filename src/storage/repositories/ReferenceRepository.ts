import { eq } from 'drizzle-orm';

import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { Database } from '../database/Database';
import { takes } from '../database/schema';
import { replaceChart, selectChart } from '../queries/chartQueries';
import type { SummaryUpdater } from '../SummaryUpdater';

export interface ReferenceRepository {
  /** Empty for a video without reference notes. */
  getChart(videoId: string): Promise<ReferenceChart>;
  /** Replaces the whole chart, and judges the video's takes against it. */
  saveChart(videoId: string, chart: ReferenceChart): Promise<void>;
}

export function createReferenceRepository(
  database: Database,
  summaryUpdater: SummaryUpdater,
): ReferenceRepository {
  return {
    getChart: (videoId) => database.read((session) => selectChart(session, videoId)),

    saveChart: (videoId, chart) =>
      summaryUpdater.writeInputs(['references', 'takes'], async (session) => {
        await replaceChart(session, videoId, chart);
        return eq(takes.videoId, videoId);
      }),
  };
}

import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { Services } from '../services/Services';
import type { AudioAnalysisRepository } from './repositories/AudioAnalysisRepository';
import type { CustomSoundRepository } from './repositories/CustomSoundRepository';
import type { PreferenceRepository } from './repositories/PreferenceRepository';
import type { ReferenceRepository } from './repositories/ReferenceRepository';
import type { SectionRepository } from './repositories/SectionRepository';
import type { TakeRepository } from './repositories/TakeRepository';
import type { VideoRepository } from './repositories/VideoRepository';
import type { SummaryUpdater } from './SummaryUpdater';

interface Repositories {
  videos: VideoRepository;
  takes: TakeRepository;
  sections: SectionRepository;
  references: ReferenceRepository;
  customSounds: CustomSoundRepository;
  preferences: PreferenceRepository;
  audioAnalyses: AudioAnalysisRepository;
}

export type StorageTopic = keyof Repositories;

/**
 * Everything that the app persists. Calls run in order, and a write that rejects changes nothing.
 */
export interface Storage extends Repositories {
  summaryUpdater: Pick<SummaryUpdater, 'setSuspended' | 'updateStaleSummaries'>;
  /** Reports, after each committed write, every repository whose reads it can change. */
  subscribeToChanges(listener: (topic: StorageTopic) => void): Unsubscribe;
}

export type StorageServices = Pick<
  Services,
  'openDatabase' | 'fileStore' | 'mediaInspector' | 'hostClock' | 'deviceInfo' | 'createId'
>;

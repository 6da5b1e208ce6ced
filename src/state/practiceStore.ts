import { replaceEqualDeep } from '@tanstack/react-query';
import { immer } from 'zustand/middleware/immer';
import { createStore } from 'zustand/vanilla';

import { findGridSection, type LoopSection } from '../domain/practice/loopSection';
import type { TempoSettings } from '../domain/practice/tempoSettings';
import type { PracticeSettings, Video } from '../domain/video';
import type { ReadonlyStore } from '../playback/ReadonlyStore';
import type { Storage } from '../storage/Storage';
import { PatchWriter } from './PatchWriter';

export interface PracticeData {
  video: Video;
  sections: LoopSection[];
}

/** The `update` actions apply at once and persist in the background. */
export interface PracticeActions {
  updateVideo: (patch: Partial<PracticeSettings>) => void;
  updateSectionTempo: (sectionId: string, patch: Partial<TempoSettings>) => void;
  /** Reads what other writers, such as tempo detection, have stored. */
  reloadData: () => Promise<void>;
}

export interface PracticeState extends PracticeData {
  actions: PracticeActions;
}

export type PracticeStore = ReadonlyStore<PracticeState>;

async function loadPracticeData(storage: Storage, videoId: string): Promise<PracticeData | null> {
  const [video, sections] = await Promise.all([
    storage.videos.getVideo(videoId),
    storage.sections.listSections(videoId),
  ]);
  return video === null ? null : { video, sections };
}

/** Returns a store of one video's settings and sections, or null when the video does not exist. */
export async function createPracticeStore(
  storage: Storage,
  videoId: string,
  onSaveError: (error: unknown) => void,
): Promise<PracticeStore | null> {
  const initialData = await loadPracticeData(storage, videoId);
  if (initialData === null) return null;

  const videoWriter = new PatchWriter<PracticeSettings>(
    (patch) => storage.videos.updateVideo(videoId, patch),
    onSaveError,
  );
  const sectionWriters: Record<string, PatchWriter<TempoSettings>> = {};

  function getSectionWriter(sectionId: string): PatchWriter<TempoSettings> {
    sectionWriters[sectionId] ??= new PatchWriter(
      (patch) => storage.sections.updateSection(sectionId, patch),
      onSaveError,
    );
    return sectionWriters[sectionId];
  }

  function applyUnsavedPatches({ video, sections }: PracticeData): PracticeData {
    return {
      video: { ...video, ...videoWriter.getUnsavedPatch() },
      sections: sections.map((section) => ({
        ...section,
        ...getSectionWriter(section.id).getUnsavedPatch(),
      })),
    };
  }

  return createStore<PracticeState>()(
    immer((setState, getState) => ({
      ...initialData,
      actions: {
        updateVideo: (patch) => {
          setState((state) => {
            Object.assign(state.video, patch);
          });
          videoWriter.enqueuePatch(patch);
        },
        updateSectionTempo: (sectionId, patch) => {
          setState((state) => {
            const section = state.sections.find(({ id }) => id === sectionId);
            if (section !== undefined) Object.assign(section, patch);
          });
          getSectionWriter(sectionId).enqueuePatch(patch);
        },
        reloadData: async () => {
          const storedData = await loadPracticeData(storage, videoId);
          if (storedData === null) return;
          const { video, sections } = getState();
          // Unchanged objects keep their identity, so their subscribers do not re-render.
          setState(replaceEqualDeep({ video, sections }, applyUnsavedPatches(storedData)));
        },
      },
    })),
  );
}

/** Returns the owner of the tempo settings in force: the looped section, or else the video. */
export function selectTempoSettings({ video, sections }: PracticeData): LoopSection | Video {
  return findGridSection(sections, video) ?? video;
}

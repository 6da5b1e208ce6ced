import type { ComponentType } from 'react';

import { getActiveLoopRange } from '../../domain/practice/loop';
import { getBeatGrid } from '../../domain/practice/tempoSettings';
import { EMPTY_REFERENCE_CHART } from '../../domain/reference/referenceChart';
import { PracticeSession } from '../../playback/PracticeSession';
import type { SessionSettings } from '../../playback/SessionSettings';
import type { Services } from '../../services/Services';
import { selectTempoSettings, type PracticeStore } from '../../state/practiceStore';
import type { Runtime } from '../../state/startRuntime';
import { createRecordingToggle } from './recording/createRecordingToggle';
import { isRecordingActive } from './recording/isRecordingActive';

export interface PlayerSession {
  session: PracticeSession;
  VideoSurface: ComponentType;
  toggleRecording: () => void;
  dispose: () => void;
}

/** Loads a video into a new PracticeSession and keeps the session in step with every setting. */
export function openPlayerSession(
  services: Services,
  { storage, audioMixer, audioAnalyzer, preferencesStore, errorReporter }: Runtime,
  practiceStore: PracticeStore,
): PlayerSession {
  const { reportAudioError, reportLoadError, reportSaveError } = errorReporter;
  const { video, actions } = practiceStore.getState();
  const { videoPlayer, VideoSurface } = services.createVideoPlayer();
  let chart = EMPTY_REFERENCE_CHART;

  const getSettings = (): SessionSettings => ({
    video: practiceStore.getState().video,
    grid: getBeatGrid(selectTempoSettings(practiceStore.getState())),
    chart,
    preferences: preferencesStore.getState(),
  });
  const session = new PracticeSession({
    services,
    videoPlayer,
    audioMixer,
    takeRepository: storage.takes,
    settings: getSettings(),
    onSpeedChange: (speedPct) => actions.updateVideo({ speedPct }),
    onAudioError: reportAudioError,
    onSaveError: errorReporter.reportRecordingError,
  });
  const applySettings = (): void => session.setSettings(getSettings());

  async function loadChart(): Promise<void> {
    chart = await storage.references.getChart(video.id);
    applySettings();
  }

  async function analyzeAudio(): Promise<void> {
    try {
      await audioAnalyzer.analyzeVideo(video);
    } catch (error) {
      // The analysis outlives the Player, and fails if the user deletes the video meanwhile.
      if ((await storage.videos.getVideo(video.id)) !== null) throw error;
    }
  }

  async function loadVideo(): Promise<void> {
    const { controller } = session;
    await controller.load(services.fileStore.getUri(video.fileUri), video.durationMs);
    if (!controller.isReady) return;
    if (getActiveLoopRange(video) !== null) controller.seekToStart();
    analyzeAudio().catch(reportSaveError);
  }

  const unsubscribes = [
    practiceStore.subscribe(applySettings),
    preferencesStore.subscribe(applySettings),
    storage.subscribeToChanges((topic) => {
      if (topic === 'references') loadChart().catch(reportLoadError);
    }),
    session.controller.store.subscribe(({ isPlaying }) => {
      storage.summaryUpdater.setSuspended(isPlaying);
    }),
    session.recording.store.subscribe((state) => {
      audioAnalyzer.setSuspended(isRecordingActive(state));
    }),
  ];
  loadVideo().catch(reportLoadError);
  loadChart().catch(reportLoadError);
  storage.videos
    .updateVideo(video.id, { lastOpenedAt: services.hostClock.getUnixTimeMs() })
    .catch(reportSaveError);

  return {
    session,
    VideoSurface,
    toggleRecording: createRecordingToggle(session.recording, services.hostClock),
    dispose: () => {
      // First, so that background work resumes when this ends playback or a recording.
      session.dispose();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}

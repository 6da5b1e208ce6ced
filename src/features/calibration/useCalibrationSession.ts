import { useEffect, useMemo } from 'react';

import { CalibrationSession } from '../../playback/calibration/CalibrationSession';
import type { ClickSource } from '../../playback/calibration/ClickTrack';
import { useRuntime } from '../../state/useRuntime';
import { useServices } from '../../state/useServices';

export function useCalibrationSession(source: ClickSource): CalibrationSession {
  const services = useServices();
  const { audioMixer, preferencesStore, errorReporter } = useRuntime();

  const session = useMemo(() => {
    const getMetronomeVolume = (): number => preferencesStore.getState().settings.metronomeVolume;
    const onAudioError = errorReporter.reportAudioError;
    return new CalibrationSession(
      { services, audioMixer, getMetronomeVolume, onAudioError },
      source,
    );
  }, [services, audioMixer, preferencesStore, errorReporter, source]);
  useEffect(() => () => session.stopClicks(), [session]);

  return session;
}

import type { ReactNode } from 'react';

import type { AudioChannel } from '../../audio/AudioMixer';
import type { Preferences } from '../../domain/settings';
import { resolveSoundUri } from '../../state/resolveSoundUri';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { useRuntime } from '../../state/useRuntime';
import { useServices } from '../../state/useServices';
import { SliderRow } from '../../ui/inputs/SliderRow';
import { NOTE_TYPE_LABELS } from '../noteTypeLabels';

type VolumeChannel = AudioChannel | 'video';

const CHANNEL_LABELS: Record<VolumeChannel, string> = {
  ...NOTE_TYPE_LABELS,
  video: 'Video',
  metronome: 'Metronome',
};

function selectVolume({ settings, noteStyles }: Preferences, channel: VolumeChannel): number {
  if (channel === 'video') return settings.videoVolume;
  if (channel === 'metronome') return settings.metronomeVolume;
  return noteStyles[channel].volume;
}

interface VolumeRowProps {
  channel: VolumeChannel;
  /** Defaults to the channel's name. */
  label?: string;
}

/** Sets one of the five volumes. Releasing the slider plays a mixer channel's sound once. */
export function VolumeRow({ channel, label = CHANNEL_LABELS[channel] }: VolumeRowProps): ReactNode {
  const services = useServices();
  const { storage, audioMixer, preferencesStore, errorReporter } = useRuntime();
  const { updateSettings, updateNoteStyle } = usePreferenceActions();
  const currentVolume = usePreferences((preferences) => selectVolume(preferences, channel));

  function setVolume(volume: number): void {
    if (channel === 'video') updateSettings({ videoVolume: volume });
    else if (channel === 'metronome') updateSettings({ metronomeVolume: volume });
    else updateNoteStyle(channel, { volume });
  }

  async function auditionChannel(): Promise<void> {
    if (channel === 'video') return;
    const { noteStyles } = preferencesStore.getState();
    const uri =
      channel === 'metronome'
        ? await services.loadAssetUri('metronome-click')
        : await resolveSoundUri(services, storage, noteStyles[channel].soundRef);
    await audioMixer.auditionSound(channel, uri);
  }

  return (
    <SliderRow
      label={label}
      value={currentVolume}
      onChange={setVolume}
      onChangeEnd={() => {
        auditionChannel().catch(errorReporter.reportAudioError);
      }}
    />
  );
}

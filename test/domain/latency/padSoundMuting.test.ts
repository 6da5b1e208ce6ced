import { shouldMutePadSounds } from '../../../src/domain/latency/padSoundMuting';
import { DEFAULT_PREFERENCES } from '../../../src/domain/settings';

test.each([
  { isEnabled: true, audioRoute: 'bluetooth', outputLatencyMs: 81, expected: true },
  { isEnabled: true, audioRoute: 'bluetooth', outputLatencyMs: 80, expected: false },
  { isEnabled: false, audioRoute: 'bluetooth', outputLatencyMs: 200, expected: false },
  { isEnabled: true, audioRoute: 'speaker', outputLatencyMs: 200, expected: false },
])(
  'returns $expected on $audioRoute with the setting $isEnabled when Bluetooth has $outputLatencyMs ms',
  ({ isEnabled, audioRoute, outputLatencyMs, expected }) => {
    const { settings, noteStyles, latencyProfiles } = DEFAULT_PREFERENCES;

    const shouldMute = shouldMutePadSounds({
      noteStyles,
      settings: { ...settings, audioRoute, shouldMuteDelayedPadSounds: isEnabled },
      latencyProfiles: { ...latencyProfiles, bluetooth: { inputLatencyMs: 0, outputLatencyMs } },
    });

    expect(shouldMute).toBe(expected);
  },
);

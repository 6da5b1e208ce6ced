import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUDIO_ROUTE_LABELS } from '../../components/audio/audioRouteAppearance';
import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import { hasHighOutputLatency } from '../../domain/latency/padSoundMuting';
import { useUncalibratedTakeCountQuery } from '../../state/queries';
import { useShowNotice } from '../../state/useNotice';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { useRuntime } from '../../state/useRuntime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { ToggleRow } from '../../ui/lists/ToggleRow';
import { SPACING } from '../../ui/tokens';
import { useGoBack } from '../../ui/useGoBack';
import { DiscardGuard } from './DiscardGuard';
import { FormLayout } from './FormLayout';
import { Instructions } from './Instructions';
import { LatencyField } from './LatencyField';

interface ProfileEditorProps {
  audioRoute: AudioRoute;
  initialProfile: LatencyProfile;
  isMeasured: boolean;
}

export function ProfileEditor({
  audioRoute,
  initialProfile,
  isMeasured,
}: ProfileEditorProps): ReactNode {
  const { storage } = useRuntime();
  const { setLatencyProfile, updateSettings } = usePreferenceActions();
  const { formatCount } = useFormatter();
  const showNotice = useShowNotice();
  const goBack = useEffectEvent(useGoBack());
  const { data: uncalibratedTakeCount = 0 } = useUncalibratedTakeCountQuery(audioRoute);
  const isMuteEnabled = usePreferences(({ settings }) => settings.shouldMuteDelayedPadSounds);
  const [profile, setProfile] = useState(initialProfile);
  const [shouldCorrectTakes, setShouldCorrectTakes] = useState(isMeasured);
  const [shouldMute, setShouldMute] = useState(isMuteEnabled);
  const routeLabel = AUDIO_ROUTE_LABELS[audioRoute];

  const saveMutation = useMutation({
    mutationFn: async () => {
      await setLatencyProfile(audioRoute, profile);
      if (shouldCorrectTakes && uncalibratedTakeCount > 0) {
        await storage.takes.applyLatencyProfile(audioRoute, profile);
      }
      updateSettings({ shouldMuteDelayedPadSounds: shouldMute });
    },
    onSuccess: () => showNotice({ message: `${routeLabel} timing saved` }),
  });
  const isSaved = saveMutation.isSuccess;
  const isAdjusted =
    profile.inputLatencyMs !== initialProfile.inputLatencyMs ||
    profile.outputLatencyMs !== initialProfile.outputLatencyMs;

  // An effect, because DiscardGuard must render without unsaved values before the screen closes.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <>
      <FormLayout
        instructions={
          <Instructions
            title={`${routeLabel} timing`}
            message={
              isMeasured
                ? 'Here’s what your taps measured. Save it to use it for new takes.'
                : 'Hold − or + to move faster. Changes apply to new takes.'
            }
          />
        }
        actions={[
          {
            label: 'Save',
            isBusy: saveMutation.isPending || isSaved,
            onPress: () => saveMutation.mutate(),
          },
        ]}
      >
        <View style={styles.cards}>
          <LatencyField
            label="Tap delay"
            description="Taken off every tap. Raise it if good taps still read late."
            latencyMs={profile.inputLatencyMs}
            onChange={(inputLatencyMs) => setProfile({ ...profile, inputLatencyMs })}
          />
          <LatencyField
            label="Sound delay"
            description="The metronome plays this much earlier. Raise it if the clicks trail the music."
            latencyMs={profile.outputLatencyMs}
            onChange={(outputLatencyMs) => setProfile({ ...profile, outputLatencyMs })}
          />
          {uncalibratedTakeCount > 0 && (
            <Card isList>
              <ToggleRow
                title={`Correct ${formatCount(uncalibratedTakeCount, 'earlier take')}`}
                subtitle={`Takes the tap delay off what you recorded on ${routeLabel} before calibrating.`}
                isOn={shouldCorrectTakes}
                onChange={setShouldCorrectTakes}
              />
            </Card>
          )}
          {hasHighOutputLatency(profile) && (
            <Card isList>
              <ToggleRow
                title="Mute live tap sounds"
                subtitle="They can’t be played early, so with this delay you’d hear them late."
                isOn={shouldMute}
                onChange={setShouldMute}
              />
            </Card>
          )}
        </View>
      </FormLayout>
      <DiscardGuard hasUnsavedValues={(isMeasured || isAdjusted) && !isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});

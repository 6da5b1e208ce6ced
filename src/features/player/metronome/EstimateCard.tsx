import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BeatGrid } from '../../../domain/beatGrid';
import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { usePlayer } from '../usePlayer';
import type { GridActivity, GridEditor } from './GridEditor';

interface EstimateCardProps {
  editor: GridEditor;
  activity: GridActivity;
}

interface PromptProps {
  title: string;
  message: string;
  children: ReactNode;
}

function Prompt({ title, message, children }: PromptProps): ReactNode {
  const liveRegionProps = useLiveRegion(title);
  return (
    <Card style={styles.card}>
      <Text {...liveRegionProps} variant="row" weight="medium">
        {title}
      </Text>
      <Text variant="small" color={COLORS.textSecondary}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

/** Shows an estimate that detection did not apply by itself. */
export function EstimateCard({ editor, activity }: EstimateCardProps): ReactNode {
  const { formatBpm } = useFormatter();
  const { session, practiceStore } = usePlayer();

  function startAudition(estimate: BeatGrid): void {
    const { controller } = session;
    const { video, actions } = practiceStore.getState();
    editor.startAudition(estimate);
    actions.updateVideo({ isMetronomeEnabled: true });
    const isBeforeSong = controller.getVideoTimeMs() < estimate.firstBeatMs;
    if (isBeforeSong && !video.loopEnabled) controller.seek(estimate.firstBeatMs);
    controller.play();
  }

  if (activity.status === 'auditioning') {
    return (
      <Prompt
        title="Do the clicks land on the beat?"
        message="If they fall between beats, shift them."
      >
        <Chip label="Keep" icon={Check} variant="tinted" onPress={() => editor.acceptAudition()} />
        <Chip
          label="Shift half a beat"
          icon={ArrowLeftRight}
          onPress={() => editor.shiftHalfBeat()}
        />
        <Chip label="Undo" onPress={() => editor.rejectAudition()} />
      </Prompt>
    );
  }
  if (activity.status !== 'offering') return null;

  const { estimate } = activity;
  return estimate.isConfident ? (
    <Prompt
      title={`Found ${formatBpm(estimate.bpm)}`}
      message="Using it replaces your BPM and first beat."
    >
      <Chip
        label="Use it"
        icon={Check}
        variant="tinted"
        onPress={() => editor.applyEstimate(estimate)}
      />
      <Chip label="Keep mine" onPress={() => editor.cancelActivity()} />
    </Prompt>
  ) : (
    <Prompt
      title={`This might be ${formatBpm(estimate.bpm)}`}
      message="The beat is hard to pin down. Check it by ear."
    >
      <Chip
        label="Try it with clicks"
        icon={Play}
        variant="tinted"
        onPress={() => startAudition(estimate)}
      />
    </Prompt>
  );
}

const styles = StyleSheet.create({
  card: {
    marginVertical: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
});

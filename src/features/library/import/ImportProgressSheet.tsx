import VideoIcon from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VIDEO_IMPORT_STEPS, type VideoImportProgress } from '../../../storage/import/importVideo';
import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { Button } from '../../../ui/buttons/Button';
import { IconBadge } from '../../../ui/display/IconBadge';
import { ProgressBar } from '../../../ui/display/ProgressBar';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Sheet } from '../../../ui/modals/Sheet';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';

interface ImportProgressSheetProps {
  /** Null hides the sheet. */
  progress: VideoImportProgress | null;
  onCancel: () => void;
}

const STEP_LABELS: Record<VideoImportProgress['step'], string> = {
  checking: 'Checking the video',
  saving: 'Saving to your library',
  creatingThumbnail: 'Making a thumbnail',
};

/** Has no `onClose`, so that a stray tap outside it cannot cancel the import. */
export function ImportProgressSheet({ progress, onCancel }: ImportProgressSheetProps): ReactNode {
  return (
    <Sheet isVisible={progress !== null} title="Importing">
      <View style={styles.content}>
        {progress !== null && <StepProgress {...progress} />}
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

function StepProgress({ step, title, sizeBytes }: VideoImportProgress): ReactNode {
  const { formatBytes } = useFormatter();
  const liveRegionProps = useLiveRegion(STEP_LABELS[step]);
  const stepNumber = VIDEO_IMPORT_STEPS.indexOf(step) + 1;
  // A step reports no progress of its own, so the bar shows its midpoint.
  const fraction = (stepNumber - 0.5) / VIDEO_IMPORT_STEPS.length;
  return (
    <>
      <View {...liveRegionProps} accessible style={styles.row}>
        <IconBadge icon={VideoIcon} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color={COLORS.textSecondary}>
            {STEP_LABELS[step]} · {formatBytes(sizeBytes)}
          </Text>
        </View>
      </View>
      <ProgressBar label="Import progress" fraction={fraction} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});

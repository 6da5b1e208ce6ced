import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonGroup } from '../../../ui/ButtonGroup';
import { Dialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { StatusView } from '../../../ui/StatusView';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useDismissalAction } from '../../../ui/useDismissalAction';
import { useFormatter } from '../../../ui/useFormatter';
import { usePractice } from '../usePlayer';
import { CalibrationOffer } from './CalibrationOffer';
import { TakeResultSummary } from './TakeResultSummary';
import { useTakeResult } from './useTakeResult';

const CARD_WIDTH_PT = 480;

interface TakeResultCardProps {
  /** Null hides the card. */
  takeId: string | null;
  /** Called once the card is dismissed. A null `speedPct` keeps the current speed. */
  onAgain: (speedPct: number | null) => void;
  onClose: () => void;
}

export function TakeResultCard({ takeId, onAgain, onClose }: TakeResultCardProps): ReactNode {
  const router = useRouter();
  const { deferAction, runDeferredAction } = useDismissalAction();

  function closeWithAction(action: () => void): void {
    deferAction(action);
    onClose();
  }

  return (
    <Dialog
      isVisible={takeId !== null}
      maxWidthPt={CARD_WIDTH_PT}
      onClose={onClose}
      onDismissed={runDeferredAction}
    >
      {takeId !== null && (
        <TakeResultContent
          takeId={takeId}
          onCalibrate={() => closeWithAction(() => router.push('/calibration'))}
          onReview={() => closeWithAction(() => router.push(`/takes/${takeId}`))}
          onAgain={(speedPct) => closeWithAction(() => onAgain(speedPct))}
        />
      )}
      <IconButton
        icon={X}
        label="Close result"
        variant="plain"
        onPress={onClose}
        style={styles.closeButton}
      />
    </Dialog>
  );
}

interface TakeResultContentProps extends Pick<TakeResultCardProps, 'onAgain'> {
  takeId: string;
  onCalibrate: () => void;
  onReview: () => void;
}

function TakeResultContent({
  takeId,
  onCalibrate,
  onReview,
  onAgain,
}: TakeResultContentProps): ReactNode {
  const { formatPercent } = useFormatter();
  const isTrainerEnabled = usePractice(({ video }) => video.speedTrainer.isEnabled);
  const result = useTakeResult(takeId);
  if (result.status === 'loading') return <StatusView status="loading" label="Loading result" />;

  // The speed trainer chooses the next speed itself.
  const nextSpeedPct = result.status === 'ready' && !isTrainerEnabled ? result.nextSpeedPct : null;
  const againLabel = nextSpeedPct === null ? 'Again' : `Again at ${formatPercent(nextSpeedPct)}`;
  return (
    <>
      {result.status === 'ready' ? (
        <TakeResultSummary {...result} />
      ) : (
        <Text>Your take is saved, but its result couldn’t be loaded. Try Review.</Text>
      )}
      <CalibrationOffer onPress={onCalibrate} />
      <ButtonGroup
        direction="row"
        actions={[
          { label: 'Review', variant: 'secondary', onPress: onReview },
          { label: againLabel, variant: 'primary', onPress: () => onAgain(nextSpeedPct) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
});

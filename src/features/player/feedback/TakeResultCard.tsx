import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryStatusView } from '../../../components/QueryStatusView';
import { useReferenceChartQuery, useTakeDetailQuery } from '../../../state/queries';
import { IconButton } from '../../../ui/buttons/IconButton';
import { Dialog } from '../../../ui/modals/Dialog';
import { useDismissalAction } from '../../../ui/modals/useDismissalAction';
import { SPACING } from '../../../ui/tokens';
import { usePractice } from '../usePlayer';
import { TakeResultContent } from './TakeResultContent';

const CARD_WIDTH_PT = 560;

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
  const detailQuery = useTakeDetailQuery(takeId);
  const chartQuery = useReferenceChartQuery(usePractice(({ video }) => video.id));
  // Opened any earlier, the card would resize and move its buttons under the user's finger.
  const isVisible = takeId !== null && detailQuery.isFetched && chartQuery.isFetched;

  function closeWithAction(action: () => void): void {
    deferAction(action);
    onClose();
  }

  return (
    <Dialog
      isVisible={isVisible}
      maxWidthPt={CARD_WIDTH_PT}
      onClose={onClose}
      onDismissed={runDeferredAction}
    >
      {detailQuery.data && chartQuery.data ? (
        <TakeResultContent
          detail={detailQuery.data}
          chart={chartQuery.data}
          onCalibrate={() => closeWithAction(() => router.push('/calibration'))}
          onReview={() => closeWithAction(() => router.push(`/takes/${takeId}`))}
          onAgain={(speedPct) => closeWithAction(() => onAgain(speedPct))}
        />
      ) : (
        <QueryStatusView queries={[detailQuery, chartQuery]} subject="your result" />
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

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
});

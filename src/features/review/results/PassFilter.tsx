import type { LucideIcon } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { listSourcePassIndexes } from '../../../domain/reference/chartLookups';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';

/** In list widths. The default of 21 keeps about 80 chips mounted, and a selection renders each. */
const WINDOW_SIZE = 5;

/** Virtualized, because a long take of a short loop has hundreds of passes. */
export function PassFilter(): ReactNode {
  const { detail, chart, takeAnalysis, tappedPassIndexes, selectedPassIndex, selectPass } =
    useReview();
  const { formatNumber } = useFormatter();

  function getPassStatus(passIndex: number): { icon: LucideIcon; text: string } | null {
    if (listSourcePassIndexes(chart, detail.take.id).includes(passIndex)) {
      return { icon: Star, text: 'reference' };
    }
    const judgement = takeAnalysis.judgements.find(
      (candidate) => candidate.passIndex === passIndex,
    );
    return judgement?.isFullCombo ? { icon: Trophy, text: 'full combo' } : null;
  }

  function renderChip(passIndex: number | null): ReactElement {
    const optionProps = {
      isSelected: passIndex === selectedPassIndex,
      onPress: () => selectPass(passIndex),
    };
    if (passIndex === null) return <Chip label="All" aria-label="All passes" {...optionProps} />;

    const passNumber = formatNumber(passIndex + 1);
    const status = getPassStatus(passIndex);
    return (
      <Chip
        label={optionProps.isSelected ? `Pass ${passNumber}` : passNumber}
        aria-label={`Pass ${passNumber}${status === null ? '' : `, ${status.text}`}`}
        icon={status?.icon}
        {...optionProps}
      />
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Pass"
      data={[null, ...tappedPassIndexes]}
      keyExtractor={String}
      renderItem={({ item }) => renderChip(item)}
      windowSize={WINDOW_SIZE}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip.
  list: { marginVertical: -SPACING.xs },
  content: { gap: SPACING.xs },
});

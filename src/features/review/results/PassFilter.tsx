import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../../../ui/Chip';
import { SPACING } from '../../../ui/tokens';
import { useFormatter } from '../../../ui/useFormatter';
import { useReview } from '../useReview';

/** Virtualized, because a long take of a short loop has hundreds of passes. */
export function PassFilter(): ReactNode {
  const { detail, takeAnalysis, selectedPassIndex, selectPass } = useReview();
  const { formatNumber } = useFormatter();

  function renderChip(passIndex: number | null): ReactElement {
    const optionProps = {
      isSelected: passIndex === selectedPassIndex,
      onPress: () => selectPass(passIndex),
    };
    if (passIndex === null) return <Chip label="All" aria-label="All passes" {...optionProps} />;

    const passNumber = formatNumber(passIndex + 1);
    const isFullCombo = takeAnalysis.judgements.some(
      (judgement) => judgement.passIndex === passIndex && judgement.isFullCombo,
    );
    return (
      <Chip
        label={optionProps.isSelected ? `Pass ${passNumber}` : passNumber}
        aria-label={`Pass ${passNumber}${isFullCombo ? ', full combo' : ''}`}
        icon={isFullCombo ? Trophy : undefined}
        {...optionProps}
      />
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Pass"
      data={[null, ...detail.passes.map(({ passIndex }) => passIndex)]}
      keyExtractor={String}
      renderItem={({ item }) => renderChip(item)}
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

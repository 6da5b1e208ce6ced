import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SUBDIVISION_LABELS } from '../../../components/subdivisionLabels';
import type { Subdivision } from '../../../domain/beatGrid';
import { Chip } from '../../../ui/buttons/Chip';
import { useReview } from '../useReview';

function getGridLabel(subdivision: Subdivision): string {
  return `Against ${subdivision === 1 ? 'the beat' : SUBDIVISION_LABELS[subdivision].toLowerCase()}`;
}

/** Names what the offsets are measured against, and opens its settings. */
export function BasisChip({
  onOpenSubdivisionMenu,
}: {
  onOpenSubdivisionMenu: () => void;
}): ReactNode {
  const {
    filteredAnalysis: { basis },
    openReferenceEditor,
  } = useReview();

  if (basis.kind === 'none') return null;
  if (basis.kind === 'reference') {
    return (
      <Chip
        icon={Star}
        label="Against reference"
        variant="tinted"
        onPress={openReferenceEditor}
        style={styles.chip}
      />
    );
  }
  return (
    <Chip
      label={getGridLabel(basis.subdivision)}
      onPress={onOpenSubdivisionMenu}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});

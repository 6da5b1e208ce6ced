import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SUBDIVISION_LABELS } from '../../components/subdivisionLabels';
import { SUBDIVISIONS, type Subdivision } from '../../domain/beatGrid';
import { Chip } from '../../ui/Chip';
import { MenuSheet } from '../../ui/MenuSheet';
import { useReview } from './useReview';
import { useTakeGridMutation } from './useTakeGridMutation';

function getGridLabel(subdivision: Subdivision): string {
  return `Against ${subdivision === 1 ? 'the beat' : SUBDIVISION_LABELS[subdivision].toLowerCase()}`;
}

/** Names what the offsets are measured against, and opens its settings. */
export function BasisChip(): ReactNode {
  const {
    detail: { take },
    analysis: { basis },
    openReferenceEditor,
  } = useReview();
  const gridMutation = useTakeGridMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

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
    <>
      <Chip
        label={getGridLabel(basis.subdivision)}
        onPress={() => setIsMenuVisible(true)}
        style={styles.chip}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Measure against"
        items={[null, ...SUBDIVISIONS].map((subdivision) => ({
          title: subdivision === null ? 'Automatic' : SUBDIVISION_LABELS[subdivision],
          isSelected: subdivision === take.subdivision,
          onPress: () => gridMutation.mutate({ subdivision }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});

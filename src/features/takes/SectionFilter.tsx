import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { LoopSection } from '../../domain/practice/loopSection';
import { Chip } from '../../ui/buttons/Chip';
import { GUTTER_PT, SPACING } from '../../ui/tokens';

interface SectionFilterProps {
  sections: readonly LoopSection[];
  /** Null selects all takes. */
  selectedId: string | null;
  onSelect: (sectionId: string | null) => void;
}

export function SectionFilter({ sections, selectedId, onSelect }: SectionFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Section"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip label="All" isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {sections.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER_PT },
});

import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';

const SORT_LABELS = { lastOpened: 'Last opened', title: 'Title' };

/** Switches between the two sort orders. */
export function SortButton(): ReactNode {
  const sortOrder = usePreferences(({ settings }) => settings.librarySortOrder);
  const { updateSettings } = usePreferenceActions();
  const nextSortOrder = sortOrder === 'title' ? 'lastOpened' : 'title';
  return (
    <Pressable
      aria-label={`Sort order, ${SORT_LABELS[sortOrder]}`}
      accessibilityHint={`Changes to ${SORT_LABELS[nextSortOrder]}`}
      onPress={() => updateSettings({ librarySortOrder: nextSortOrder })}
      style={styles.button}
    >
      <Icon icon={ArrowDownUp} sizePt={16} />
      <Text variant="chip" isCompact>
        {SORT_LABELS[sortOrder]}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});

import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../ui/lists/ListRow';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';

/** Replaces the custom sounds while `query` is loading, has failed or has no rows. */
export function EmptySoundList({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isError) {
    return (
      <ListRow
        icon={RotateCw}
        title="Couldn’t load them"
        value="Try again"
        aria-label="Couldn’t load your sounds. Try again"
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <Text color={COLORS.textSecondary} style={styles.message}>
      {query.isPending ? 'Loading your sounds…' : 'Add your game’s hit sound, or any short clip.'}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.sm },
});

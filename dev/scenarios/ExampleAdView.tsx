import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/ui/Text';
import { COLORS } from '../../src/ui/tokens';

/** Has the height of a standard phone banner. */
export function ExampleAdView(): ReactElement {
  return (
    <View style={styles.banner}>
      <Text variant="small" color={COLORS.textSecondary}>
        Example ad
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.raised,
  },
});

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useScrollEndStyle } from '../../../ui/layout/useScrollEndStyle';
import { Divider } from '../../../ui/lists/Divider';
import { ListRow } from '../../../ui/lists/ListRow';
import { SPACING } from '../../../ui/tokens';
import { LICENSED_WORKS } from './licensedWorks';
import { LicenseSheet } from './LicenseSheet';

export function LicensesScreen(): ReactNode {
  const scrollEndStyle = useScrollEndStyle();
  const [selectedName, setSelectedName] = useState<string | null>(null);

  return (
    <Screen hasBottomInset={false} header={<ScreenHeader title="Licenses" />}>
      <FlashList
        data={LICENSED_WORKS}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[styles.list, scrollEndStyle]}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, licenseName } }) => (
          <ListRow
            title={name}
            subtitle={licenseName}
            hasChevron
            onPress={() => setSelectedName(name)}
          />
        )}
      />
      <LicenseSheet workName={selectedName} onClose={() => setSelectedName(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.xl },
});

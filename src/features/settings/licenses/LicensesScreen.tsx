import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../ui/Divider';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SPACING } from '../../../ui/tokens';
import { useScrollEndStyle } from '../../../ui/useScrollEndStyle';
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

import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/buttons/IconButton';
import { SearchField } from '../../ui/inputs/SearchField';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { Text } from '../../ui/Text';
import { GUTTER_PT, SPACING } from '../../ui/tokens';
import { SortButton } from './list/SortButton';

interface LibraryHeaderProps {
  hasVideos: boolean;
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

export function LibraryHeader({
  hasVideos,
  searchText,
  onChangeSearchText,
}: LibraryHeaderProps): ReactNode {
  const router = useRouter();
  const isLandscape = useIsLandscape();
  const listControls = hasVideos && (
    <View style={styles.row}>
      <SearchField value={searchText} onChangeText={onChangeSearchText} style={styles.fill} />
      <SortButton />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" variant="display" isCompact style={styles.title}>
          Library
        </Text>
        <View style={styles.fill}>{isLandscape && listControls}</View>
        <IconButton
          icon={Sparkles}
          label="Sounds & Visuals"
          onPress={() => router.navigate('/sounds')}
        />
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
      {!isLandscape && listControls}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: GUTTER_PT, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { marginRight: SPACING.sm },
  fill: { flex: 1 },
});

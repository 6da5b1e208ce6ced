import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';
import {
  COLORS,
  FONT_FAMILIES,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET_PT,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '../tokens';
import { useTheme } from '../useTheme';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, style }: SearchFieldProps): ReactNode {
  const { accent } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} sizePt={18} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Search"
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={COLORS.textTertiary}
        selectionColor={accent}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          iconSizePt={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: COLORS.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});

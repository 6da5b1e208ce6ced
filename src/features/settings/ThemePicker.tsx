import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { THEME_NAMES, type ThemeName } from '../../domain/settings';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { ACCENT_COLORS, COLORS, RADII, SPACING } from '../../ui/tokens';
import { Pressable } from '../../ui/touch/Pressable';

const THEME_LABELS: Record<ThemeName, string> = {
  orange: 'Orange',
  blue: 'Blue',
  gray: 'Gray',
  green: 'Green',
  pink: 'Pink',
};

export function ThemePicker(): ReactNode {
  const selectedTheme = usePreferences(({ settings }) => settings.theme);
  const { updateSettings } = usePreferenceActions();

  return (
    <Card role="radiogroup" aria-label="Theme" style={styles.picker}>
      {THEME_NAMES.map((theme) => (
        <Pressable
          key={theme}
          role="radio"
          aria-label={THEME_LABELS[theme]}
          aria-checked={theme === selectedTheme}
          onPress={() => updateSettings({ theme })}
          style={[styles.swatch, { backgroundColor: ACCENT_COLORS[theme] }]}
        >
          {theme === selectedTheme && <Icon icon={Check} sizePt={22} color={COLORS.onAccent} />}
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

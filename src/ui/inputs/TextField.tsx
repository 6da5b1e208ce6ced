import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLiveRegion } from '../accessibility/useLiveRegion';
import { Text } from '../Text';
import {
  ANIMATION_DURATION_MS,
  COLORS,
  FONT_FAMILIES,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '../tokens';
import { useTheme } from '../useTheme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string | null;
}

/** A dialog's text field. It takes the focus once the dialog has opened. */
export function TextField({ label, errorMessage = null, ...props }: TextFieldProps): ReactNode {
  const { accent } = useTheme();
  const liveRegionProps = useLiveRegion(errorMessage);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  // `autoFocus` opens no keyboard on Android, where a modal's window is not yet focusable on mount.
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color={COLORS.textTertiary}>
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance="dark"
        // Android otherwise replaces the app with a full-screen editor in landscape.
        disableFullscreenUI
        placeholderTextColor={COLORS.textTertiary}
        selectionColor={accent}
        style={[styles.input, { borderColor: errorMessage === null ? accent : COLORS.error }]}
        {...props}
      />
      {errorMessage !== null && (
        <Text role="alert" {...liveRegionProps} variant="small" color={COLORS.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: COLORS.background,
    color: COLORS.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
});

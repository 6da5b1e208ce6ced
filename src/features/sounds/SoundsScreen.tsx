import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NOTE_TYPE_LABELS } from '../../components/noteTypeLabels';
import { DEFAULT_NOTE_STYLES, NOTE_TYPES, type NoteType } from '../../domain/pad/noteStyle';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { Chip } from '../../ui/buttons/Chip';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { useScrollEndStyle } from '../../ui/layout/useScrollEndStyle';
import { ConfirmDialog } from '../../ui/modals/ConfirmDialog';
import { GUTTER_PT, SPACING } from '../../ui/tokens';
import { PreviewPad } from './PreviewPad';
import { SoundSection } from './SoundSection';
import { VisualSection } from './VisualSection';

export function SoundsScreen(): ReactNode {
  const isLandscape = useIsLandscape();
  const scrollEndStyle = useScrollEndStyle();
  const noteStyles = usePreferences((preferences) => preferences.noteStyles);
  const { updateNoteStyle } = usePreferenceActions();
  const [selectedType, setSelectedType] = useState<NoteType>('tap');
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const noteStyle = noteStyles[selectedType];

  return (
    <Screen
      isFullWidth={isLandscape}
      hasBottomInset={isLandscape}
      header={
        <ScreenHeader title="Sounds & Visuals">
          <Chip label="Reset" variant="raised" onPress={() => setIsConfirmingReset(true)} />
        </ScreenHeader>
      }
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        {/* The pad is outside the scroll view, which would cancel a vertical flick. */}
        <View style={[styles.preview, isLandscape ? styles.landscapePreview : styles.topPreview]}>
          <SegmentedControl
            label="Note type"
            optionRole="tab"
            options={NOTE_TYPES.map((type) => ({
              value: type,
              label: NOTE_TYPE_LABELS[type],
              dotColor: noteStyles[type].color,
            }))}
            value={selectedType}
            onChange={setSelectedType}
          />
          <PreviewPad noteStyle={noteStyle} />
        </View>
        <ScrollView
          style={isLandscape ? styles.landscapeControls : styles.bottomControls}
          contentContainerStyle={[styles.controls, !isLandscape && scrollEndStyle]}
          keyboardShouldPersistTaps="handled"
        >
          <SoundSection noteStyle={noteStyle} />
          <VisualSection noteStyle={noteStyle} />
        </ScrollView>
      </View>
      <ConfirmDialog
        isVisible={isConfirmingReset}
        title={`Reset ${selectedType} notes?`}
        message="Their sound, volume and look go back to the defaults. Sounds you added are kept."
        confirmLabel={`Reset ${selectedType}`}
        onConfirm={() => updateNoteStyle(selectedType, DEFAULT_NOTE_STYLES[selectedType])}
        onClose={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  preview: { gap: SPACING.md, marginLeft: GUTTER_PT },
  topPreview: { flexGrow: 1, minHeight: 210, marginRight: GUTTER_PT, marginBottom: SPACING.xs },
  landscapePreview: { flex: 1, marginBottom: GUTTER_PT },
  bottomControls: { flexGrow: 0 },
  // With `flex: 1`, Yoga would add this column's share of the row to its minWidth.
  landscapeControls: { flexGrow: 0, width: '50%', minWidth: 320, maxWidth: 440 },
  controls: { paddingHorizontal: GUTTER_PT, paddingBottom: GUTTER_PT },
});

import type { ReactNode } from 'react';

import {
  MAX_NOTE_ANIM_MS,
  MAX_NOTE_SIZE_PT,
  MIN_NOTE_ANIM_MS,
  MIN_NOTE_SIZE_PT,
  type NoteStyle,
} from '../../domain/pad/noteStyle';
import { usePreferenceActions } from '../../state/usePreferences';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { SliderRow } from '../../ui/inputs/SliderRow';
import { Card } from '../../ui/layout/Card';
import { SectionLabel } from '../../ui/lists/SectionLabel';
import { NoteColorPicker } from './NoteColorPicker';
import { NoteShapePicker } from './NoteShapePicker';

const DURATION_STEP_MS = 10;

export function VisualSection({ noteStyle }: { noteStyle: NoteStyle }): ReactNode {
  const { updateNoteStyle } = usePreferenceActions();
  const { formatMs, formatNumber } = useFormatter();
  const updateStyle = (patch: Partial<NoteStyle>): void => updateNoteStyle(noteStyle.type, patch);

  return (
    <>
      <SectionLabel isInset>Visual</SectionLabel>
      <Card isList>
        <NoteColorPicker value={noteStyle.color} onChange={(color) => updateStyle({ color })} />
        <NoteShapePicker value={noteStyle.shape} onChange={(shape) => updateStyle({ shape })} />
        <SliderRow
          label="Size"
          min={MIN_NOTE_SIZE_PT}
          max={MAX_NOTE_SIZE_PT}
          value={noteStyle.sizePt}
          valueText={`${formatNumber(noteStyle.sizePt)} pt`}
          onChange={(sizePt) => updateStyle({ sizePt })}
        />
        <SliderRow
          label="Duration"
          min={MIN_NOTE_ANIM_MS}
          max={MAX_NOTE_ANIM_MS}
          step={DURATION_STEP_MS}
          value={noteStyle.animMs}
          valueText={formatMs(noteStyle.animMs)}
          onChange={(animMs) => updateStyle({ animMs })}
        />
      </Card>
    </>
  );
}

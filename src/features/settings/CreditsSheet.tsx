import type { ReactNode } from 'react';

import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import type { ModalProps } from '../../ui/ModalLayer';
import { Sheet } from '../../ui/Sheet';

export function CreditsSheet(modalProps: ModalProps): ReactNode {
  return (
    <Sheet {...modalProps} title="Sound credits">
      <DividedList>
        <ListRow
          title="Built-in sounds"
          subtitle="The tap, hold, flick and metronome sounds were synthesized for this app. They contain no samples."
        />
        <ListRow
          title="Sample song"
          subtitle="“Starfall Circuit” and its game footage were made for this app."
        />
        <ListRow
          title="Audio playback"
          subtitle="React Native Audio API by Software Mansion, under the MIT License."
        />
        <ListRow
          title="Audio decoding"
          subtitle="Libraries from the FFmpeg project, under the GNU LGPL 2.1 or later. Their source code is at ffmpeg.org."
        />
        <ListRow
          title="Typeface"
          subtitle="Outfit, © 2021 The Outfit Project Authors, under the SIL Open Font License 1.1."
        />
        <ListRow title="Icons" subtitle="Lucide, under the ISC License." />
      </DividedList>
    </Sheet>
  );
}

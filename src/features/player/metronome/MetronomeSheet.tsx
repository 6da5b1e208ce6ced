import type { ReactNode } from 'react';

import { PlayButton } from '../../../components/video/PlayButton';
import { Toggle } from '../../../ui/inputs/Toggle';
import type { ClosableModalProps } from '../../../ui/modals/ModalLayer';
import { Sheet } from '../../../ui/modals/Sheet';
import { useMetronomeControls } from '../controls/useMetronomeControls';
import { usePlayer } from '../usePlayer';
import { EarlierTakesRow } from './EarlierTakesRow';
import { FirstBeatControls } from './FirstBeatControls';
import { SectionGridRows } from './SectionGridRows';
import { SubdivisionControl } from './SubdivisionControl';
import { TempoControls } from './TempoControls';
import { useGridEditor } from './useGridEditor';

/** The sheet covers the Player's own Play button, and a grid is checked by ear. */
function HeaderControls(): ReactNode {
  const { session } = usePlayer();
  const { toggleProps } = useMetronomeControls();
  return (
    <>
      <PlayButton controller={session.controller} variant="plain" />
      <Toggle {...toggleProps} />
    </>
  );
}

export function MetronomeSheet({ isVisible, onClose }: ClosableModalProps): ReactNode {
  // The editor outlives the sheet's content, so a detection finishes after the sheet has closed.
  const editor = useGridEditor();

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Metronome" accessory={<HeaderControls />}>
      <SectionGridRows editor={editor} />
      <TempoControls editor={editor} />
      <FirstBeatControls editor={editor} />
      <SubdivisionControl />
      <EarlierTakesRow />
    </Sheet>
  );
}

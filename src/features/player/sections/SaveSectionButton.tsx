import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { RenameDialog } from '../../../components/dialogs/RenameDialog';
import { getLoopRange } from '../../../domain/practice/loop';
import { findSelectedSection } from '../../../domain/practice/loopSection';
import { UNSET_TEMPO_SETTINGS } from '../../../domain/practice/tempoSettings';
import { useRuntime } from '../../../state/useRuntime';
import { Chip } from '../../../ui/buttons/Chip';
import { formatTimeRange } from '../../../ui/formatting/formatTime';
import { usePractice } from '../usePlayer';

/** Disabled until A and B are set, and for a loop that is already a section. */
export function SaveSectionButton(): ReactNode {
  const { storage } = useRuntime();
  const video = usePractice((data) => data.video);
  const sections = usePractice((data) => data.sections);
  const [isNaming, setIsNaming] = useState(false);
  const loopRange = getLoopRange(video);

  return (
    <>
      <Chip
        label="Save this loop"
        icon={Plus}
        variant="tinted"
        isDisabled={loopRange === null || findSelectedSection(sections, video) !== null}
        onPress={() => setIsNaming(true)}
      />
      {loopRange !== null && (
        <RenameDialog
          isVisible={isNaming}
          onClose={() => setIsNaming(false)}
          title={`Save ${formatTimeRange(loopRange)}`}
          initialName={`Section ${sections.length + 1}`}
          onSubmit={(name) =>
            storage.sections.insertSection({
              ...UNSET_TEMPO_SETTINGS,
              videoId: video.id,
              name,
              loopStartS: loopRange.startMs / 1000,
              loopEndS: loopRange.endMs / 1000,
            })
          }
        />
      )}
    </>
  );
}

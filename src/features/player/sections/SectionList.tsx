import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';

import { RenameDialog } from '../../../components/dialogs/RenameDialog';
import { findSelectedSection, type LoopSection } from '../../../domain/practice/loopSection';
import { useTakeListQuery } from '../../../state/queries';
import { useRuntime } from '../../../state/useRuntime';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { DividedList } from '../../../ui/lists/DividedList';
import { ListRow } from '../../../ui/lists/ListRow';
import { SwipeableRow } from '../../../ui/lists/SwipeableRow';
import { ConfirmDialog } from '../../../ui/modals/ConfirmDialog';
import { usePlayer, usePractice, usePracticeActions } from '../usePlayer';
import { describeSection } from './describeSection';

export function SectionList(): ReactNode {
  const { storage } = useRuntime();
  const { session } = usePlayer();
  const { updateVideo } = usePracticeActions();
  const formatter = useFormatter();
  const sections = usePractice((data) => data.sections);
  const selectedSection = usePractice((data) => findSelectedSection(data.sections, data.video));
  const speedTrainer = usePractice((data) => data.video.speedTrainer);
  const { data: takes } = useTakeListQuery(usePractice((data) => data.video.id));
  const [sectionToRename, setSectionToRename] = useState<LoopSection | null>(null);
  const [sectionToDelete, setSectionToDelete] = useState<LoopSection | null>(null);
  const { mutate: deleteSection } = useMutation({
    mutationFn: (sectionId: string) => storage.sections.deleteSection(sectionId),
  });

  function selectSection(section: LoopSection): void {
    updateVideo({ loopStartS: section.loopStartS, loopEndS: section.loopEndS, loopEnabled: true });
    // The speed that the trainer reached applies only to the previous loop.
    if (speedTrainer.isEnabled && section !== selectedSection) {
      updateVideo({ speedPct: speedTrainer.startSpeedPct });
    }
    session.controller.seekToStart();
  }

  return (
    <>
      {sections.length === 0 && (
        <ListRow
          icon={Bookmark}
          title="No sections yet"
          subtitle="Set A and B around a hard part, then save the loop to come back to it in one tap."
        />
      )}
      <DividedList>
        {sections.map((section) => (
          <SwipeableRow
            key={section.id}
            itemId={section.id}
            isCompact
            onRename={() => setSectionToRename(section)}
            onDelete={() => setSectionToDelete(section)}
          >
            {(rowActionProps) => (
              <ListRow
                {...rowActionProps}
                icon={Bookmark}
                title={section.name}
                subtitle={describeSection(section, takes, formatter)}
                isSelected={section === selectedSection}
                onPress={() => selectSection(section)}
              />
            )}
          </SwipeableRow>
        ))}
      </DividedList>
      <RenameDialog
        isVisible={sectionToRename !== null}
        onClose={() => setSectionToRename(null)}
        title="Rename section"
        initialName={sectionToRename?.name ?? ''}
        onSubmit={(name) =>
          sectionToRename && storage.sections.updateSection(sectionToRename.id, { name })
        }
      />
      <ConfirmDialog
        isVisible={sectionToDelete !== null}
        onClose={() => setSectionToDelete(null)}
        title="Delete this section?"
        message={`“${sectionToDelete?.name}” will be removed. Its takes and reference notes are kept.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => sectionToDelete && deleteSection(sectionToDelete.id)}
      />
    </>
  );
}

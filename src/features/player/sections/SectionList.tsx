import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';

import { ItemDialogs, type ItemAction } from '../../../components/dialogs/ItemDialogs';
import { findSelectedSection, type LoopSection } from '../../../domain/practice/loopSection';
import { useTakeListQuery } from '../../../state/queries';
import { useRuntime } from '../../../state/useRuntime';
import { IconButton } from '../../../ui/buttons/IconButton';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { DividedList } from '../../../ui/lists/DividedList';
import { ListRow } from '../../../ui/lists/ListRow';
import { SwipeableRow } from '../../../ui/lists/SwipeableRow';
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
  const [action, setAction] = useState<ItemAction<LoopSection> | null>(null);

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
            onRename={() => setAction({ type: 'rename', item: section })}
            onDelete={() => setAction({ type: 'delete', item: section })}
          >
            {(rowActionProps) => (
              <ListRow
                {...rowActionProps}
                icon={Bookmark}
                title={section.name}
                subtitle={describeSection(section, takes, formatter)}
                isSelected={section === selectedSection}
                onPress={() => selectSection(section)}
                trailing={
                  <IconButton
                    icon={Ellipsis}
                    label={`Options for ${section.name}`}
                    variant="plain"
                    onPress={rowActionProps.onLongPress}
                  />
                }
              />
            )}
          </SwipeableRow>
        ))}
      </DividedList>
      <ItemDialogs
        action={action}
        renameTitle="Rename section"
        getName={({ name }) => name}
        describeDeletion={() => 'Its takes and reference notes are kept.'}
        onRename={({ id }, name) => storage.sections.updateSection(id, { name })}
        onDelete={({ id }) => storage.sections.deleteSection(id)}
        onClose={() => setAction(null)}
      />
    </>
  );
}

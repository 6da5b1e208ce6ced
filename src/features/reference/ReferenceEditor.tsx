import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MirrorButton } from '../../components/video/MirrorButton';
import type { PracticeStore } from '../../state/practiceStore';
import { IconButton } from '../../ui/buttons/IconButton';
import { StatusView } from '../../ui/display/StatusView';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ChartEditorView } from './ChartEditorView';
import { useChartEditor } from './useChartEditor';

export function ReferenceEditor({ practiceStore }: { practiceStore: PracticeStore }): ReactNode {
  const router = useRouter();
  const { video, actions } = useStore(practiceStore);
  const editor = useChartEditor(video);
  const hasNotes = editor.chart.notes.length > 0;
  const openTakes = (): void => router.dismissTo(`/videos/${video.id}/takes`);

  const header = (
    <ScreenHeader title="Reference notes">
      {editor.hasUndo && (
        <IconButton
          label="Undo"
          icon={Undo2}
          isDisabled={editor.isSaving}
          onPress={editor.undoRemoval}
        />
      )}
      {hasNotes && (
        <MirrorButton
          isOn={video.mirrored}
          onChange={(mirrored) => actions.updateVideo({ mirrored })}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen isFullWidth header={header}>
      {hasNotes ? (
        <ChartEditorView video={video} editor={editor} onOpenTakes={openTakes} />
      ) : (
        <StatusView
          status="empty"
          icon={Star}
          title="No reference notes"
          message="Use a slow, clean take as the reference, and your other takes get hits, misses and combos."
          actions={[{ label: 'Choose a take', onPress: openTakes }]}
        />
      )}
    </Screen>
  );
}

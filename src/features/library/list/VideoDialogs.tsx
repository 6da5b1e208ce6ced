import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RenameDialog } from '../../../components/dialogs/RenameDialog';
import { useRuntime } from '../../../state/useRuntime';
import type { VideoListItem } from '../../../storage/repositories/VideoRepository';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { ConfirmDialog } from '../../../ui/modals/ConfirmDialog';

export interface VideoDialogState {
  video: VideoListItem;
  /** Null keeps `video` while its dialog animates out. */
  openDialog: 'rename' | 'delete' | null;
}

export function VideoDialogs({
  video,
  openDialog,
  onClose,
}: VideoDialogState & { onClose: () => void }): ReactNode {
  const { storage } = useRuntime();
  const { formatCount } = useFormatter();
  const { mutate: deleteVideo } = useMutation({ mutationFn: storage.videos.deleteVideo });
  const deletedItems =
    video.takeCount === 0
      ? 'the video'
      : `the video and its ${formatCount(video.takeCount, 'take')}`;

  return (
    <>
      <RenameDialog
        isVisible={openDialog === 'rename'}
        title="Rename video"
        initialName={video.title}
        onSubmit={(title) => storage.videos.updateVideo(video.id, { title })}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={`Delete “${video.title}”?`}
        message={`This removes ${deletedItems} from the app and can’t be undone. Your photo library isn’t changed.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteVideo(video.id)}
        onClose={onClose}
      />
    </>
  );
}

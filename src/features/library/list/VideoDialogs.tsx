import type { ReactNode } from 'react';

import { ItemDialogs, type ItemDialogsProps } from '../../../components/dialogs/ItemDialogs';
import { useRuntime } from '../../../state/useRuntime';
import type { VideoListItem } from '../../../storage/repositories/VideoRepository';
import { useFormatter } from '../../../ui/formatting/useFormatter';

type VideoDialogsProps = Pick<ItemDialogsProps<VideoListItem>, 'action' | 'onClose'>;

export function VideoDialogs(props: VideoDialogsProps): ReactNode {
  const { videos } = useRuntime().storage;
  const { formatCount } = useFormatter();

  function describeDeletion({ takeCount }: VideoListItem): string {
    const takesText = takeCount === 0 ? '' : ` and its ${formatCount(takeCount, 'take')}`;
    return `This removes the video${takesText} from the app, and can’t be undone. Your photo library isn’t changed.`;
  }

  return (
    <ItemDialogs
      {...props}
      renameTitle="Rename video"
      getName={(video) => video.title}
      describeDeletion={describeDeletion}
      onRename={(video, title) => videos.updateVideo(video.id, { title })}
      onDelete={(video) => videos.deleteVideo(video.id)}
    />
  );
}

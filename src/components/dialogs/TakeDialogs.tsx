import type { ReactNode } from 'react';

import type { Take } from '../../domain/take';
import { useRuntime } from '../../state/useRuntime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { ItemDialogs, type ItemDialogsProps } from './ItemDialogs';

type TakeDialogsProps = Pick<ItemDialogsProps<Take>, 'action' | 'onClose' | 'onDeleted'>;

export function TakeDialogs(props: TakeDialogsProps): ReactNode {
  const { takes } = useRuntime().storage;
  const { formatCount } = useFormatter();
  return (
    <ItemDialogs
      {...props}
      renameTitle="Rename take"
      getName={(take) => take.name}
      describeDeletion={({ eventCount }) =>
        `This removes the take and its ${formatCount(eventCount, 'tap')}, and can’t be undone.`
      }
      onRename={(take, name) => takes.renameTake(take.id, name)}
      onDelete={(take) => takes.deleteTake(take.id)}
    />
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { MenuSheet } from '../../ui/modals/MenuSheet';
import type { ClosableModalProps } from '../../ui/modals/ModalLayer';
import type { ItemAction } from './ItemDialogs';

interface ItemMenuProps extends ClosableModalProps {
  title: string;
  onSelect: (actionType: ItemAction<unknown>['type']) => void;
}

export function ItemMenu({ onSelect, ...menuProps }: ItemMenuProps): ReactNode {
  return (
    <MenuSheet
      {...menuProps}
      items={[
        { title: 'Rename', icon: Pencil, onPress: () => onSelect('rename') },
        { title: 'Delete', icon: Trash, isDestructive: true, onPress: () => onSelect('delete') },
      ]}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { DividedList } from '../lists/DividedList';
import { ListRow } from '../lists/ListRow';
import type { ClosableModalProps } from './ModalLayer';
import { Sheet } from './Sheet';
import { useDismissalAction } from './useDismissalAction';

interface MenuItem {
  title: string;
  value?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Runs once the sheet is gone, so it can open a system picker. */
  onPress: () => void;
}

interface MenuSheetProps extends ClosableModalProps {
  title: string;
  items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ isVisible, onClose, title, items }: MenuSheetProps): ReactNode {
  const { deferAction, runDeferredAction } = useDismissalAction();

  function selectItem(item: MenuItem): void {
    deferAction(item.onPress);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} onDismissed={runDeferredAction} title={title}>
      <DividedList>
        {items.map((item) => (
          <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </DividedList>
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import { Message, type MessageProps } from '../display/Message';
import type { ModalProps } from './ModalLayer';
import { Sheet } from './Sheet';

export function MessageSheet({
  isVisible,
  onClose,
  onDismissed,
  ...messageProps
}: ModalProps & MessageProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} onDismissed={onDismissed}>
      <Message {...messageProps} />
    </Sheet>
  );
}

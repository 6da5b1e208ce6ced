import type { ReactNode } from 'react';

import { Dialog } from './Dialog';
import type { ModalProps } from './ModalLayer';

interface ConfirmDialogProps extends ModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** `onClose` follows it, so a double tap confirms once. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  function confirmAction(): void {
    onConfirm();
    dialogProps.onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: dialogProps.onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          haptic: 'impact',
          onPress: confirmAction,
        },
      ]}
    />
  );
}

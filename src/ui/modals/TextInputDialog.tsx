import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import type { ButtonProps } from '../buttons/Button';
import { TextField } from '../inputs/TextField';
import { Dialog } from './Dialog';
import type { ClosableModalProps } from './ModalLayer';

export type ParseResult<Value> = { value: Value } | { errorMessage: string };

export interface TextInputDialogProps<Value> extends ClosableModalProps {
  title: string;
  message?: string;
  label: string;
  initialText: string;
  keyboardType?: KeyboardTypeOptions;
  parseText: (text: string) => ParseResult<Value>;
  /** The dialog closes when it returns or resolves. A rejection keeps the text for another try. */
  onSubmit: (value: Value) => unknown;
}

const SAVE_ERROR_MESSAGE = 'That wasn’t saved. Check your free space and try again.';

export function TextInputDialog<Value>({
  isVisible,
  onClose,
  title,
  message,
  label,
  initialText,
  keyboardType,
  parseText,
  onSubmit,
}: TextInputDialogProps<Value>): ReactNode {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = editedText ?? initialText;

  function changeText(nextText: string | null): void {
    setEditedText(nextText);
    setErrorMessage(null);
    setIsConfirmingDiscard(false);
  }

  function closeDialog(): void {
    changeText(null);
    onClose();
  }

  const submitMutation = useMutation({
    mutationFn: async (value: Value) => onSubmit(value),
    onSuccess: closeDialog,
    onError: () => setErrorMessage(SAVE_ERROR_MESSAGE),
  });

  function submitText(): void {
    if (submitMutation.isPending) return;
    const result = parseText(text);
    if ('errorMessage' in result) setErrorMessage(result.errorMessage);
    else submitMutation.mutate(result.value);
  }

  function requestClose(): void {
    if (text === initialText) closeDialog();
    else setIsConfirmingDiscard(true);
  }

  const editActions: ButtonProps[] = [
    { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
    { label: 'Save', variant: 'primary', isBusy: submitMutation.isPending, onPress: submitText },
  ];
  const discardActions: ButtonProps[] = [
    { label: 'Discard', variant: 'secondary', onPress: closeDialog },
    { label: 'Keep editing', variant: 'primary', onPress: () => setIsConfirmingDiscard(false) },
  ];

  return (
    <Dialog
      isVisible={isVisible}
      onClose={requestClose}
      title={isConfirmingDiscard ? 'Discard what you typed?' : title}
      message={message}
      actions={isConfirmingDiscard ? discardActions : editActions}
    >
      <TextField
        label={label}
        value={text}
        errorMessage={errorMessage}
        keyboardType={keyboardType}
        returnKeyType="done"
        submitBehavior="submit"
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}

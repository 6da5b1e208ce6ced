import type { ReactNode } from 'react';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { parseName } from '../../domain/name';
import {
  TextInputDialog,
  type ParseResult,
  type TextInputDialogProps,
} from '../../ui/modals/TextInputDialog';

interface RenameDialogProps extends Pick<
  TextInputDialogProps<string>,
  'isVisible' | 'onClose' | 'title' | 'onSubmit'
> {
  initialName: string;
}

const ERROR_MESSAGES = {
  blank: 'Type a name.',
  tooLong: `Names can be up to ${MAX_NAME_LENGTH} characters.`,
};

function parseNameText(text: string): ParseResult<string> {
  const result = parseName(text);
  if (result.status === 'valid') return { value: result.name };
  return { errorMessage: ERROR_MESSAGES[result.status] };
}

export function RenameDialog({ initialName, ...props }: RenameDialogProps): ReactNode {
  return (
    <TextInputDialog {...props} label="Name" initialText={initialName} parseText={parseNameText} />
  );
}

import type { ReactNode } from 'react';

import { MAX_BPM, MIN_BPM, parseBpm } from '../../domain/bpm';
import { useFormatter } from '../../ui/formatting/useFormatter';
import type { ClosableModalProps } from '../../ui/modals/ModalLayer';
import { TextInputDialog, type ParseResult } from '../../ui/modals/TextInputDialog';

interface BpmDialogProps extends ClosableModalProps {
  title: string;
  message?: string;
  /** Null starts with an empty field. */
  bpm: number | null;
  onSubmit: (bpm: number) => void;
}

function parseBpmText(text: string): ParseResult<number> {
  const bpm = parseBpm(text);
  if (bpm === null) return { errorMessage: `Enter a BPM from ${MIN_BPM} to ${MAX_BPM}.` };
  return { value: bpm };
}

export function BpmDialog({ bpm, ...dialogProps }: BpmDialogProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <TextInputDialog
      {...dialogProps}
      label="BPM"
      initialText={bpm === null ? '' : formatNumber(bpm)}
      keyboardType="decimal-pad"
      parseText={parseBpmText}
    />
  );
}

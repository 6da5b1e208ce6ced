import { useMutation } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { containsReference, mergeReference } from '../../../domain/reference/chartEdits';
import { listNotesInRange } from '../../../domain/reference/chartLookups';
import {
  createReference,
  selectReferencePassIndex,
  type PassReference,
} from '../../../domain/reference/createReference';
import { useShowNotice } from '../../../state/useNotice';
import { useRuntime } from '../../../state/useRuntime';
import { Button } from '../../../ui/buttons/Button';
import { formatTimeRange } from '../../../ui/formatting/formatTime';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { ConfirmDialog } from '../../../ui/modals/ConfirmDialog';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/tokens';
import { useReview } from '../useReview';

/** Saves the selected pass as reference notes, and confirms before it replaces any. */
export function ReferenceAction(): ReactNode {
  const { detail, chart, tappedPassIndexes, selectedPassIndex } = useReview();
  const { storage } = useRuntime();
  const showNotice = useShowNotice();
  const { formatCount, formatNumber } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  const { videoId } = detail.take;
  const passIndex = useMemo(
    () => selectedPassIndex ?? selectReferencePassIndex(detail),
    [detail, selectedPassIndex],
  );
  const reference = useMemo(() => createReference(detail, passIndex), [detail, passIndex]);
  const saveMutation = useMutation({
    mutationFn: (newReference: PassReference) =>
      storage.references.saveChart(videoId, mergeReference(chart, newReference)),
    onSuccess: (_, { notes }) =>
      showNotice({ message: `Saved ${formatCount(notes.length, 'reference note')}.` }),
  });
  if (reference === null || containsReference(chart, reference)) return null;

  const replacedNoteCount = listNotesInRange(chart, reference.range).length;
  const sourceText =
    tappedPassIndexes.length > 1 ? `Pass ${formatNumber(passIndex + 1)}` : 'This take';
  return (
    <View>
      <Button
        variant="plain"
        icon={Star}
        label="Use as reference"
        isBusy={saveMutation.isPending}
        onPress={() =>
          replacedNoteCount > 0 ? setIsConfirming(true) : saveMutation.mutate(reference)
        }
      />
      <Text variant="small" color={COLORS.textTertiary} align="center">
        {`${sourceText} becomes the reference for hits, misses and combos.`}
      </Text>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Replace the reference notes?"
        message={`${sourceText} has ${formatCount(reference.notes.length, 'note')}. It replaces the ${formatCount(replacedNoteCount, 'note')} in ${formatTimeRange(reference.range)}, and your takes are judged again.`}
        confirmLabel="Replace"
        onConfirm={() => saveMutation.mutate(reference)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { listSourcePassIndexes } from '../../../domain/reference/chartLookups';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Callout } from '../Callout';
import { useReview } from '../useReview';

/** Explains why the pass that the notes came from has no judgement, and what to do next. */
export function ReferenceSourceCallout(): ReactNode {
  const { detail, chart, tappedPassIndexes, openPlayer, openReferenceEditor } = useReview();
  const { formatNumber } = useFormatter();
  const sourcePassIndexes = listSourcePassIndexes(chart, detail.take.id);
  if (sourcePassIndexes.length === 0) return null;

  const isOneOfSeveral = sourcePassIndexes.length === 1 && tappedPassIndexes.length > 1;
  const subject = isOneOfSeveral ? `Pass ${formatNumber(sourcePassIndexes[0] + 1)}` : 'This take';
  return (
    <Callout
      title={`${subject} is the reference`}
      message="Every other pass of this part gets hits, misses and combos against its notes."
    >
      <Chip label="Practice it" variant="tinted" onPress={openPlayer} />
      <Chip icon={Star} label="Check notes" onPress={openReferenceEditor} />
    </Callout>
  );
}

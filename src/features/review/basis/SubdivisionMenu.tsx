import type { ReactNode } from 'react';

import { SUBDIVISION_LABELS } from '../../../components/subdivisionLabels';
import { SUBDIVISIONS } from '../../../domain/beatGrid';
import { MenuSheet } from '../../../ui/modals/MenuSheet';
import { useReview } from '../useReview';
import { useTakeGridMutation } from './useTakeGridMutation';

export function SubdivisionMenu(props: { isVisible: boolean; onClose: () => void }): ReactNode {
  const { take } = useReview().detail;
  const gridMutation = useTakeGridMutation();
  return (
    <MenuSheet
      {...props}
      title="Measure against"
      items={[null, ...SUBDIVISIONS].map((subdivision) => ({
        title: subdivision === null ? 'Automatic' : SUBDIVISION_LABELS[subdivision],
        isSelected: subdivision === take.subdivision,
        onPress: () => gridMutation.mutate({ subdivision }),
      }))}
    />
  );
}

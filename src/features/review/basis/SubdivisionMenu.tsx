import type { ReactNode } from 'react';

import {
  SUBDIVISION_OPTIONS,
  SUBDIVISION_SETTING_LABEL,
} from '../../../components/subdivisionLabels';
import { MenuSheet } from '../../../ui/modals/MenuSheet';
import type { ClosableModalProps } from '../../../ui/modals/ModalLayer';
import { useReview } from '../useReview';
import { useTakeGridMutation } from './useTakeGridMutation';

export function SubdivisionMenu(props: ClosableModalProps): ReactNode {
  const { take } = useReview().detail;
  const gridMutation = useTakeGridMutation();
  return (
    <MenuSheet
      {...props}
      title={SUBDIVISION_SETTING_LABEL}
      items={SUBDIVISION_OPTIONS.map(({ value: subdivision, label }) => ({
        title: label,
        isSelected: subdivision === take.subdivision,
        onPress: () => gridMutation.mutate({ subdivision }),
      }))}
    />
  );
}

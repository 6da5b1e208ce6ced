import type { ReactNode } from 'react';

import type { ClosableModalProps } from '../../../ui/modals/ModalLayer';
import { Sheet } from '../../../ui/modals/Sheet';
import { PreRollControl } from './PreRollControl';
import { SaveSectionButton } from './SaveSectionButton';
import { SectionList } from './SectionList';
import { SpeedTrainerControls } from './SpeedTrainerControls';

export function SectionsSheet({ isVisible, onClose }: ClosableModalProps): ReactNode {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Sections"
      accessory={<SaveSectionButton />}
    >
      <SectionList />
      <PreRollControl />
      <SpeedTrainerControls />
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import { Sheet } from '../../../ui/modals/Sheet';
import { PreRollControl } from './PreRollControl';
import { SaveSectionButton } from './SaveSectionButton';
import { SectionList } from './SectionList';
import { SpeedTrainerControls } from './SpeedTrainerControls';

interface SectionsSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SectionsSheet({ isVisible, onClose }: SectionsSheetProps): ReactNode {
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

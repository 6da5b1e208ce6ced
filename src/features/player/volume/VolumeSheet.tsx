import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Chip } from '../../../ui/buttons/Chip';
import type { ClosableModalProps } from '../../../ui/modals/ModalLayer';
import { Sheet } from '../../../ui/modals/Sheet';
import { useDismissalAction } from '../../../ui/modals/useDismissalAction';
import { LatencyProfileList } from './LatencyProfileList';
import { MuteLiveSoundsRow } from './MuteLiveSoundsRow';
import { VolumeList } from './VolumeList';

export function VolumeSheet({ isVisible, onClose }: ClosableModalProps): ReactNode {
  const router = useRouter();
  const { deferAction, runDeferredAction } = useDismissalAction();
  const [isChoosingProfile, setIsChoosingProfile] = useState(false);
  if (isChoosingProfile && !isVisible) setIsChoosingProfile(false);

  function openCalibration(): void {
    deferAction(() => router.navigate('/calibration'));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={runDeferredAction}
      title={isChoosingProfile ? 'Listening on' : 'Volume'}
      accessory={
        isChoosingProfile && (
          <Chip label="Done" variant="tinted" onPress={() => setIsChoosingProfile(false)} />
        )
      }
    >
      {isChoosingProfile ? (
        <LatencyProfileList onCalibrate={openCalibration} />
      ) : (
        <VolumeList onChooseProfile={() => setIsChoosingProfile(true)} />
      )}
      <MuteLiveSoundsRow />
    </Sheet>
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Sheet } from '../../../ui/Sheet';
import { useDismissalAction } from '../../../ui/useDismissalAction';
import { LatencyProfileList } from './LatencyProfileList';
import { VolumeList } from './VolumeList';

interface VolumeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function VolumeSheet({ isVisible, onClose }: VolumeSheetProps): ReactNode {
  const router = useRouter();
  const { deferAction, runDeferredAction } = useDismissalAction();
  const [isChoosingProfile, setIsChoosingProfile] = useState(false);
  if (isChoosingProfile && !isVisible) setIsChoosingProfile(false);

  const showVolumes = (): void => setIsChoosingProfile(false);

  function openCalibration(): void {
    deferAction(() => router.navigate('/calibration'));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={isChoosingProfile ? showVolumes : onClose}
      onDismissed={runDeferredAction}
      title={isChoosingProfile ? 'Listening on' : 'Volume'}
    >
      {isChoosingProfile ? (
        <LatencyProfileList onSelected={showVolumes} onCalibrate={openCalibration} />
      ) : (
        <VolumeList onChooseProfile={() => setIsChoosingProfile(true)} />
      )}
    </Sheet>
  );
}

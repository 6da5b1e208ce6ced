import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import { AudioRouteRow } from '../../../components/audio/AudioRouteRow';
import { AUDIO_ROUTES } from '../../../domain/latency/latencyProfile';
import { DividedList } from '../../../ui/lists/DividedList';
import { ListRow } from '../../../ui/lists/ListRow';

export function LatencyProfileList({ onCalibrate }: { onCalibrate: () => void }): ReactNode {
  return (
    <DividedList>
      {AUDIO_ROUTES.map((audioRoute) => (
        <AudioRouteRow key={audioRoute} audioRoute={audioRoute} />
      ))}
      <ListRow icon={Crosshair} title="Calibrate timing" hasChevron onPress={onCalibrate} />
    </DividedList>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';

import type { AudioRoute } from '../../domain/latency/latencyProfile';

export const AUDIO_ROUTE_LABELS: Record<AudioRoute, string> = {
  speaker: 'Speaker',
  wired: 'Wired',
  bluetooth: 'Bluetooth',
};

export const AUDIO_ROUTE_ICONS: Record<AudioRoute, LucideIcon> = {
  speaker: Volume2,
  wired: Headphones,
  bluetooth: Bluetooth,
};

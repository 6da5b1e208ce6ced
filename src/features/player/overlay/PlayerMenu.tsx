import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { findSelectedSection } from '../../../domain/practice/loopSection';
import { MenuSheet } from '../../../ui/modals/MenuSheet';
import type { ClosableModalProps } from '../../../ui/modals/ModalLayer';
import { usePlayer, usePractice } from '../usePlayer';

/** The controls for which the full-screen layout has no room. */
export function PlayerMenu({ isVisible, onClose }: ClosableModalProps): ReactNode {
  const router = useRouter();
  const { session, openSheet } = usePlayer();
  const { video, sections } = usePractice((data) => data);

  return (
    <MenuSheet
      isVisible={isVisible}
      onClose={onClose}
      title="More"
      items={[
        {
          icon: Bookmark,
          title: 'Sections',
          value: findSelectedSection(sections, video)?.name,
          onPress: () => openSheet('sections'),
        },
        {
          icon: TrendingUp,
          title: 'Speed trainer',
          value: video.speedTrainer.isEnabled ? 'On' : 'Off',
          onPress: () => openSheet('sections'),
        },
        { icon: Volume2, title: 'Volume', onPress: () => openSheet('volume') },
        { icon: Sparkles, title: 'Sounds & Visuals', onPress: () => router.navigate('/sounds') },
        {
          icon: SkipBack,
          title: video.loopEnabled ? 'Go to the start of the loop' : 'Go to the start',
          onPress: () => session.controller.seekToStart(),
        },
      ]}
    />
  );
}

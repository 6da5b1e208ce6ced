import { useRouter } from 'expo-router';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../../ui/buttons/Chip';
import { IconButton } from '../../../ui/buttons/IconButton';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SPACING } from '../../../ui/tokens';
import { usePractice } from '../usePlayer';
import { useTakesLink } from '../useTakesLink';

export function PlayerHeader(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const title = usePractice(({ video }) => video.title);
  const { takeCountText, openTakes } = useTakesLink();

  return (
    <View style={{ paddingTop: Math.max(insets.top, SPACING.sm) }}>
      <ScreenHeader title={title}>
        <Chip icon={ChartScatter} label="Takes" detail={takeCountText} onPress={openTakes} />
        <IconButton
          icon={Sparkles}
          label="Sounds & Visuals"
          variant="plain"
          onPress={() => router.navigate('/sounds')}
        />
      </ScreenHeader>
    </View>
  );
}

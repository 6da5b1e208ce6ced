import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/buttons/IconButton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { MirrorControl } from '../controls/MirrorControl';
import { SpeedControl } from '../controls/SpeedControl';
import { usePlayer, usePractice } from '../usePlayer';
import { useTakesLink } from '../useTakesLink';
import type { OverlayWidthClass } from './getOverlayWidthClass';
import { MetronomePill } from './MetronomePill';
import { overlayStyles } from './overlayStyles';
import { PillButton } from './PillButton';

interface PausedTopBarProps {
  widthClass: OverlayWidthClass;
  onBack: () => void;
}

export function PausedTopBar({ widthClass, onBack }: PausedTopBarProps): ReactNode {
  const { openSheet } = usePlayer();
  const { takeCountText, openTakes } = useTakesLink();
  const title = usePractice(({ video }) => video.title);
  const { pill, row, shrinkable, trailing } = overlayStyles;
  const settings = (
    <>
      <SpeedControl variant="overVideo" />
      <MetronomePill />
      <MirrorControl variant="overVideo" />
    </>
  );

  return (
    <>
      <View style={row}>
        <View style={[pill, shrinkable]}>
          <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={onBack} />
          {widthClass !== 'medium' && (
            <Text role="heading" weight="semibold" isCompact style={styles.title}>
              {title}
            </Text>
          )}
        </View>
        <View style={[row, trailing]}>
          {widthClass !== 'narrow' && settings}
          {widthClass === 'extraWide' && (
            <PillButton icon={Bookmark} label="Sections" onPress={() => openSheet('sections')} />
          )}
          <PillButton
            icon={ChartScatter}
            label="Takes"
            detail={takeCountText}
            isIconOnly={widthClass === 'medium'}
            onPress={openTakes}
          />
          <IconButton
            icon={Ellipsis}
            label="More"
            variant="overVideo"
            onPress={() => openSheet('menu')}
          />
        </View>
      </View>
      {widthClass === 'narrow' && <View style={row}>{settings}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, marginLeft: -SPACING.xs, marginRight: SPACING.lg },
});

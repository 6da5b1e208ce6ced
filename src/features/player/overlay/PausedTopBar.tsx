import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useGoBack } from '../../../ui/useGoBack';
import { MirrorControl } from '../controls/MirrorControl';
import { SpeedControl } from '../controls/SpeedControl';
import { usePlayer, usePractice } from '../usePlayer';
import { useTakesLink } from '../useTakesLink';
import type { OverlayWidthClass } from './getOverlayWidthClass';
import { MetronomePill } from './MetronomePill';
import { overlayStyles } from './overlayStyles';

export function PausedTopBar({ widthClass }: { widthClass: OverlayWidthClass }): ReactNode {
  const { openSheet } = usePlayer();
  const goBack = useGoBack();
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
          <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={goBack} />
          {widthClass !== 'medium' && (
            <Text role="heading" weight="semibold" isCompact style={styles.title}>
              {title}
            </Text>
          )}
        </View>
        <View style={[row, trailing]}>
          {widthClass !== 'narrow' && settings}
          <TakesPill isIconOnly={widthClass === 'medium'} />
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

function TakesPill({ isIconOnly }: { isIconOnly: boolean }): ReactNode {
  const { takeCountText, openTakes } = useTakesLink();
  const label = takeCountText === undefined ? 'Takes' : `Takes, ${takeCountText}`;

  if (isIconOnly) {
    return <IconButton icon={ChartScatter} label={label} variant="overVideo" onPress={openTakes} />;
  }
  return (
    <Pressable
      aria-label={label}
      onPress={openTakes}
      style={[overlayStyles.pill, overlayStyles.pillButton]}
    >
      <Icon icon={ChartScatter} sizePt={18} />
      <Text weight="semibold" isCompact>
        Takes
      </Text>
      {takeCountText !== undefined && (
        <Text color={COLORS.textSecondary} isCompact>
          {takeCountText}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, marginLeft: -SPACING.xs, marginRight: SPACING.lg },
});

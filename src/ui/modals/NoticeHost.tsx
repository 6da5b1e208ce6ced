import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotice } from '../../state/useNotice';
import { Button } from '../buttons/Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ANIMATION_DURATION_MS, COLORS, GUTTER_PT, RADII, SPACING } from '../tokens';
import { useModalPresenter } from './useModalPresenter';

/** Clears a screen's header and the Player's top controls. */
const TOP_OFFSET_PT = 60;

/** Shows the current notice. Each modal has its own host, and only the topmost one draws. */
export function NoticeHost(): ReactNode {
  const { notice, dismissNotice } = useNotice();
  const insets = useSafeAreaInsets();
  const visibleNotice = useModalPresenter().presentedId === null ? notice : null;

  useEffect(() => {
    if (visibleNotice !== null) AccessibilityInfo.announceForAccessibility(visibleNotice.message);
  }, [visibleNotice]);

  if (visibleNotice === null) return null;
  const { message, type, action } = visibleNotice;

  function runAction(): void {
    dismissNotice();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { top: Math.max(insets.top, SPACING.xs) + TOP_OFFSET_PT }]}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.notice}>
        <View style={styles.content}>
          {type === 'error' ? (
            <Icon icon={CircleAlert} color={COLORS.error} />
          ) : (
            <Icon icon={Info} />
          )}
          <Text role="alert" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && <Button variant="plain" label={action.label} onPress={runAction} />}
      </Animated.View>
    </View>
  );
}

// Only the action takes touches, so a notice never blocks the pad or a control under it.
const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER_PT,
    right: GUTTER_PT,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: COLORS.track,
    borderRadius: RADII.card,
    backgroundColor: COLORS.raised,
    boxShadow: `0 8px 24px ${COLORS.backdrop}`,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { RADII } from '../tokens';
import { useTheme } from '../useTheme';

interface IconBadgeProps {
  icon: LucideIcon;
  sizePt?: number;
}

/** A decorative icon on a tinted circle. */
export function IconBadge({ icon, sizePt = 44 }: IconBadgeProps): ReactNode {
  const { tint } = useTheme();
  return (
    <View style={[styles.badge, { width: sizePt, height: sizePt, backgroundColor: tint }]}>
      <Icon icon={icon} sizePt={sizePt / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

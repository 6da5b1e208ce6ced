import CircleDot from 'lucide-react-native/icons/circle-dot';
import Download from 'lucide-react-native/icons/download';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../ui/IconBadge';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';

const STEPS = [
  {
    icon: CircleDot,
    title: '1. Record',
    text: 'Play the song with your phone’s screen recorder on.',
  },
  { icon: Download, title: '2. Import', text: 'Pick the recording. We find its BPM.' },
  {
    icon: Repeat,
    title: '3. Practice',
    text: 'Loop it, slow it down, tap along and see how early or late you are.',
  },
];

export function GuideSteps(): ReactNode {
  return (
    <View style={styles.steps}>
      {STEPS.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.step}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <Text variant="heading">{title}</Text>
            <Text color={COLORS.textSecondary}>{text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1 },
});

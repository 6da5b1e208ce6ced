import CircleDot from 'lucide-react-native/icons/circle-dot';
import Download from 'lucide-react-native/icons/download';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../ui/display/IconBadge';
import { Card } from '../../../ui/layout/Card';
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

export function GuideSteps({ variant }: { variant: 'list' | 'cards' }): ReactNode {
  const hasCards = variant === 'cards';
  const Step = hasCards ? Card : View;
  return (
    <View style={hasCards ? styles.cards : styles.list}>
      {STEPS.map(({ icon, title, text }) => (
        <Step key={title} accessible style={hasCards ? styles.card : styles.row}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <Text variant="heading">{title}</Text>
            <Text color={COLORS.textSecondary}>{text}</Text>
          </View>
        </Step>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: 14 },
  cards: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, gap: 10, paddingVertical: 14 },
  texts: { flexShrink: 1 },
});

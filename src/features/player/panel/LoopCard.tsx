import Bookmark from 'lucide-react-native/icons/bookmark';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoopRange } from '../../../domain/practice/loop';
import { findSelectedSection } from '../../../domain/practice/loopSection';
import { Chip } from '../../../ui/buttons/Chip';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Toggle } from '../../../ui/inputs/Toggle';
import { SPACING } from '../../../ui/tokens';
import { LoopPointSteppers } from '../controls/LoopPointSteppers';
import { useLoopActions } from '../controls/useLoopActions';
import { useIsRecordingActive, usePlayer, usePractice } from '../usePlayer';
import { ControlCard } from './ControlCard';

export function LoopCard(): ReactNode {
  const { openSheet } = usePlayer();
  const { formatSeconds } = useFormatter();
  const { setEnabled } = useLoopActions();
  const isRecordingActive = useIsRecordingActive();
  const { video, sections } = usePractice((data) => data);
  const range = getLoopRange(video);
  const section = findSelectedSection(sections, video);

  return (
    <ControlCard
      icon={Repeat}
      title="Loop"
      detail={range ? formatSeconds(range.endMs - range.startMs) : undefined}
      accessory={
        <View style={styles.accessory}>
          <Chip
            icon={Bookmark}
            label={section?.name ?? 'Sections'}
            aria-label={section ? `Sections, ${section.name}` : 'Sections'}
            isDisabled={isRecordingActive}
            onPress={() => openSheet('sections')}
            style={styles.chip}
          />
          <Toggle
            label="Loop"
            isOn={video.loopEnabled}
            isDisabled={isRecordingActive}
            onChange={setEnabled}
          />
        </View>
      }
    >
      <LoopPointSteppers />
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  accessory: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginLeft: SPACING.sm,
  },
  chip: { flexShrink: 1 },
});

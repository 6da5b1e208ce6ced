import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge } from '../../../ui/display/IconBadge';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/touch/Pressable';
import { SpeedControl } from '../controls/SpeedControl';
import { useIsRecordingActive, usePlayer, usePractice } from '../usePlayer';
import { ControlCard } from './ControlCard';

export function SpeedCard(): ReactNode {
  const { openSheet } = usePlayer();
  const isRecordingActive = useIsRecordingActive();
  const isTrainerEnabled = usePractice(({ video }) => video.speedTrainer.isEnabled);

  return (
    <ControlCard
      icon={Gauge}
      title="Speed"
      accessory={
        <Pressable
          aria-label={`Speed trainer, ${isTrainerEnabled ? 'on' : 'off'}`}
          isDisabled={isRecordingActive}
          onPress={() => openSheet('sections')}
          style={styles.trainerButton}
        >
          {isTrainerEnabled ? (
            <IconBadge icon={TrendingUp} sizePt={34} />
          ) : (
            <Icon icon={TrendingUp} sizePt={18} />
          )}
        </Pressable>
      }
    >
      <SpeedControl />
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  trainerButton: { alignItems: 'center', justifyContent: 'center' },
});

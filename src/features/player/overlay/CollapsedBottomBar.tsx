import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '../../../components/video/PlayButton';
import { IconButton } from '../../../ui/buttons/IconButton';
import { SPACING } from '../../../ui/tokens';
import { FrameStepButtons } from '../controls/FrameStepButtons';
import { usePlayer } from '../usePlayer';
import { overlayStyles } from './overlayStyles';

/** Leaves the judgement line uncovered, and keeps what studying it frame by frame needs. */
export function CollapsedBottomBar({ onExpand }: { onExpand: () => void }): ReactNode {
  const { controller } = usePlayer().session;
  return (
    <View style={[overlayStyles.row, styles.bar]}>
      <PlayButton controller={controller} />
      <FrameStepButtons style={overlayStyles.pill} />
      <IconButton
        icon={ChevronUp}
        label="Show controls"
        variant="overVideo"
        onPress={onExpand}
        style={overlayStyles.trailing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.md },
});

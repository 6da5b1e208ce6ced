import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemAction } from '../../components/dialogs/ItemDialogs';
import { ItemMenu } from '../../components/dialogs/ItemMenu';
import { TakeDialogs } from '../../components/dialogs/TakeDialogs';
import type { Take } from '../../domain/take';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SPACING } from '../../ui/tokens';
import { useGoBack } from '../../ui/useGoBack';
import { useReview } from './useReview';

interface ReviewHeaderProps {
  isOverVideo: boolean;
  /** Shown beside the title. */
  accessory: ReactNode;
}

export function ReviewHeader({ isOverVideo, accessory }: ReviewHeaderProps): ReactNode {
  const { take } = useReview().detail;
  const goBack = useGoBack();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [action, setAction] = useState<ItemAction<Take> | null>(null);

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label="Take options"
      variant={isOverVideo ? 'overVideo' : 'plain'}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  return (
    <>
      {isOverVideo ? (
        <View style={styles.overlay}>
          <Button
            variant="overVideo"
            icon={ChevronLeft}
            label={take.name}
            aria-label={`Back from ${take.name}`}
            onPress={goBack}
            style={styles.backButton}
          />
          {menuButton}
        </View>
      ) : (
        <ScreenHeader title={take.name}>
          {accessory}
          {menuButton}
        </ScreenHeader>
      )}
      <ItemMenu
        isVisible={isMenuVisible}
        title={take.name}
        onSelect={(type) => setAction({ type, item: take })}
        onClose={() => setIsMenuVisible(false)}
      />
      <TakeDialogs action={action} onClose={() => setAction(null)} onDeleted={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  backButton: { flexShrink: 1 },
});

import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, COLORS } from '../tokens';
import { NoticeHost } from './NoticeHost';
import { useModalLifecycle } from './useModalLifecycle';
import { ModalPresenterContext } from './useModalPresenter';

export interface ModalProps {
  isVisible: boolean;
  /** Called on Android back, a tap outside or a drag. Without it, only the content can close. */
  onClose?: () => void;
  /** Called once the modal is gone. iOS cannot present a system picker any earlier. */
  onDismissed?: () => void;
}

export type ClosableModalProps = Required<Pick<ModalProps, 'isVisible' | 'onClose'>>;

interface ModalLayerProps extends ModalProps {
  /** Animated to 1 as the modal opens and to 0 as it closes. */
  progress: SharedValue<number>;
  children: ReactNode;
}

const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Keeps the last children of the open modal, so callers can clear their state as it closes. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/** Modal unmounts its children after the native dismissal; its own `onDismiss` is iOS-only. */
function UnmountObserver({ onUnmount }: { onUnmount: () => void }): ReactNode {
  const reportUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => reportUnmount(), []);
  return null;
}

/** The native modal, backdrop and keyboard avoidance that Sheet and Dialog share. */
export function ModalLayer({
  isVisible,
  onClose,
  onDismissed,
  progress,
  children,
}: ModalLayerProps): ReactNode {
  const { isOpen, isNativeModalVisible, childPresenter, finishDismissal } =
    useModalLifecycle(isVisible);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  function requestClose(): void {
    if (isOpen) onClose?.();
  }

  function reportDismissal(): void {
    finishDismissal();
    if (!isOpen) onDismissed?.();
  }

  return (
    <Modal
      visible={isNativeModalVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={requestClose}
    >
      <UnmountObserver onUnmount={reportDismissal} />
      <ModalPresenterContext value={childPresenter}>
        {/* An Android modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.fill}>
          <View aria-hidden={!isOpen} onAccessibilityEscape={requestClose} style={styles.fill}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
              <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
            </Animated.View>
            <KeyboardAvoidingView behavior="padding" style={styles.content}>
              <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
            </KeyboardAvoidingView>
            {/* Absorbs the second tap of a double tap on a button that closed the modal. */}
            {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
          </View>
          <NoticeHost />
        </GestureHandlerRootView>
      </ModalPresenterContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: COLORS.backdrop },
  content: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Emitter } from '../../domain/primitives/Emitter';
import { SwipeActions } from './SwipeActions';

/** Spread onto the row's pressable: they offer the actions without the swipe. */
type RowActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onLongPress: () => void;
};

interface SwipeableRowProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  onRename: () => void;
  onDelete: () => void;
  /** Draws the actions as icons only, for rows lower than 60 pt. */
  isCompact?: boolean;
  children: (rowActionProps: RowActionProps) => ReactNode;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

/** Emits when a row opens, so that the previously open row closes. */
const rowOpenEmitter = new Emitter();

/** Reveals Rename and Delete on a left swipe or a long press. */
export function SwipeableRow({
  itemId,
  onRename,
  onDelete,
  isCompact = false,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;
  const isOpenForOtherItem = openItemId !== null && !isOpen;

  useEffect(() => {
    if (!isOpen) return undefined;
    rowOpenEmitter.emit();
    return rowOpenEmitter.subscribe(() => swipeableRef.current?.close());
  }, [isOpen]);

  useLayoutEffect(() => {
    if (!isOpenForOtherItem) return;
    // `reset` skips the animation, but only `close` stops the row from intercepting the next tap.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [isOpenForOtherItem]);

  // Swipeable rebuilds its gestures whenever these change.
  const markOpen = useCallback(() => setOpenItemId(itemId), [itemId]);
  const markClosed = useCallback(() => setOpenItemId(null), []);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={markOpen}
      onSwipeableWillClose={markClosed}
      renderRightActions={(_progress, translationPt) => (
        <SwipeActions
          translationPt={translationPt}
          isOpen={isOpen}
          isCompact={isCompact}
          onRename={() => runAction(onRename)}
          onDelete={() => runAction(onDelete)}
        />
      )}
    >
      <RowContent
        renderRow={children}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'rename') onRename();
          if (actionName === 'delete') onDelete();
        }}
        onLongPress={() => swipeableRef.current?.openRight()}
      />
    </Swipeable>
  );
}

function RowContent({
  renderRow,
  ...rowActionProps
}: RowActionProps & { renderRow: SwipeableRowProps['children'] }): ReactNode {
  return renderRow(rowActionProps);
}

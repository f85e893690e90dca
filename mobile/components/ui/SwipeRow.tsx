import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { haptics } from '@/utils/haptics';
import { Text } from './Text';
import { SwipingContext, Touchable } from './Touchable';

interface Props {
  /** What the row is, so that its button reads "Delete At Last". */
  name: string;
  onDelete(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** Swipes left to show Delete at the screen's edge. Give the row a way to delete by tapping too. */
export function SwipeRow({ name, onDelete, disabled, children }: Props): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [revealed, setRevealed] = useState(false);

  function remove() {
    row.current?.close();
    haptics.tap();
    onDelete();
  }

  return (
    <View className="-mx-6">
      <Swipeable
        ref={row}
        enabled={!disabled}
        // The screen's left edge is for swiping back.
        hitSlop={{ left: -24 }}
        overshootRight={false}
        rightThreshold={32}
        onSwipeableOpenStartDrag={() => setRevealed(true)}
        onSwipeableWillOpen={haptics.select}
        onSwipeableClose={() => setRevealed(false)}
        renderRightActions={() => (
          <View className="w-[88px]">
            {revealed && (
              <Touchable
                aria-label={`Delete ${name}`}
                onPress={remove}
                className="flex-1 items-center justify-center bg-danger-solid"
              >
                <Text variant="detail" weight="medium" tone="inverse" maxFontSizeMultiplier={1.5}>
                  Delete
                </Text>
              </Touchable>
            )}
          </View>
        )}
      >
        <View className="bg-surface px-6 web:select-none">
          <SwipingContext value={revealed}>{children}</SwipingContext>
        </View>
      </Swipeable>
    </View>
  );
}

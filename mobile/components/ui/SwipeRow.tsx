import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '@/utils/haptics';
import { Text } from './Text';
import { SwipingContext, Touchable } from './Touchable';

const LONG_SWIPE = 140;

interface Props {
  /** What the row is, so that its button reads "Delete At Last". */
  name: string;
  onDelete(): void;
  disabled?: boolean;
  children: ReactNode;
}

interface ActionProps extends Pick<Props, 'name' | 'onDelete'> {
  offset: SharedValue<number>;
  onLongChange(isLong: boolean): void;
}

function DeleteAction({ name, offset, onDelete, onLongChange }: ActionProps) {
  useAnimatedReaction(
    () => offset.get() < -LONG_SWIPE,
    (isLong, wasLong) => {
      if (isLong !== wasLong) scheduleOnRN(onLongChange, isLong);
    },
  );
  return (
    <>
      <View className="absolute inset-y-0 right-0 w-screen bg-danger-solid" />
      <Touchable aria-label={`Delete ${name}`} onPress={onDelete} className="flex-1 items-center justify-center">
        <Text variant="detail" weight="medium" tone="inverse" maxFontSizeMultiplier={1.5}>
          Delete
        </Text>
      </Touchable>
    </>
  );
}

/** A long swipe to the left deletes, and a short one shows Delete. Give the row a way to delete by tapping too. */
export function SwipeRow({ name, onDelete, disabled, children }: Props): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const isLongSwipe = useRef(false);
  const [revealed, setRevealed] = useState(false);

  function noteLength(isLong: boolean) {
    isLongSwipe.current = isLong;
    if (isLong) haptics.select();
  }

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
        rightThreshold={32}
        onSwipeableOpenStartDrag={() => setRevealed(true)}
        onSwipeableWillOpen={() => (isLongSwipe.current ? remove() : haptics.select())}
        onSwipeableClose={() => setRevealed(false)}
        renderRightActions={(_, offset) => (
          <View className="w-[88px]">
            {revealed && <DeleteAction name={name} offset={offset} onDelete={remove} onLongChange={noteLength} />}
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

import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '@/hooks/useStableCallback';
import { haptics } from '@/utils/haptics';
import { Text } from './Text';
import { SwipingContext, Touchable } from './Touchable';

const ACTION_WIDTH = 78;
const LONG_SWIPE = 140;
const slide = { duration: 180 };

interface Props {
  /** What the row is, so that its button reads "Delete At Last". */
  name: string;
  onDelete(): void;
  disabled?: boolean;
  children: ReactNode;
}

/**
 * A long swipe to the left deletes, and a short one shows Delete. Give the row a way to delete by tapping too.
 * It uses one pan gesture, because the library's Swipeable is too costly to mount while a list scrolls.
 */
export function SwipeRow({ name, onDelete, disabled, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const [revealed, setRevealed] = useState(false);

  const close = () =>
    offset.set(
      withTiming(0, slide, (isShut) => {
        if (isShut) scheduleOnRN(setRevealed, false);
      }),
    );

  function remove() {
    close();
    haptics.tap();
    onDelete();
  }

  const release = useStableCallback((distance: number) => {
    if (distance > LONG_SWIPE) remove();
    else if (distance > ACTION_WIDTH / 2) offset.set(withTiming(-ACTION_WIDTH, slide));
    else close();
  });

  const pan = useMemo(() => {
    const tick = haptics.select;
    return (
      Gesture.Pan()
        .enabled(!disabled)
        .activeOffsetX([-10, 10])
        // The screen's left edge is for swiping back.
        .hitSlop({ left: -24 })
        .onStart(() => scheduleOnRN(setRevealed, true))
        .onChange(({ changeX }) => {
          const wasLong = -offset.get() > LONG_SWIPE;
          offset.set(Math.min(0, offset.get() + changeX));
          if (!wasLong && -offset.get() > LONG_SWIPE) scheduleOnRN(tick);
        })
        // A swipe that the system interrupts deletes nothing.
        .onEnd((_, isFinished) => scheduleOnRN(release, isFinished ? -offset.get() : 0))
    );
  }, [disabled, offset, release]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className={`-mx-6 ${revealed ? 'overflow-hidden' : ''}`}>
        {revealed && (
          <View className="absolute inset-0 items-end bg-danger-solid">
            <Touchable
              aria-label={`Delete ${name}`}
              onPress={remove}
              className="flex-1 items-center justify-center"
              style={{ width: ACTION_WIDTH }}
            >
              <Text variant="detail" weight="medium" tone="inverse" maxFontSizeMultiplier={1.5}>
                Delete
              </Text>
            </Touchable>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <View className="bg-surface px-6">
            <SwipingContext value={revealed}>{children}</SwipingContext>
          </View>
          {revealed && (
            <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={close} className="absolute inset-0" />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/theme';
import { Scrim } from './Scrim';

export const SLIDE_MS = 220;
const HANDLE_HEIGHT = 24;
const slide = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

// The library's own handle and background announce themselves as sliders.
function Handle() {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="mt-1 h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-3xl bg-surface" />;
}

interface Props {
  open: boolean;
  /** Past the screen's height, or left out, the sheet is as tall as it can be. */
  contentHeight?: number;
  draggable: boolean;
  onRequestClose(): void;
  children: ReactNode;
}

/** The moving part of a Sheet: it slides, drags and rises above the keyboard. */
export function SheetSurface({ open, contentHeight, draggable, onRequestClose, children }: Props): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const [margin, setMargin] = useState(0);
  const [timesDraggedShut, setTimesDraggedShut] = useState(0);

  // A sheet that was dragged shut comes back if its owner keeps it open.
  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
    else sheet.current?.close();
  }, [open, timesDraggedShut]);

  function onShut() {
    if (!open) return;
    onRequestClose();
    setTimesDraggedShut((times) => times + 1);
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setMargin(Math.max(0, (nativeEvent.layout.width - layout.maxContentWidth) / 2))}
    >
      <Scrim visible={open} onPress={onRequestClose} />
      <BottomSheet
        ref={sheet}
        snapPoints={[contentHeight === undefined ? '100%' : Math.ceil(contentHeight) + HANDLE_HEIGHT]}
        topInset={top + 36}
        containerStyle={{ marginHorizontal: margin }}
        animationConfigs={slide}
        // Attached, its container could be scrolled out of place by a browser chasing the focus.
        detached={Platform.OS === 'web'}
        enableOverDrag={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose={draggable}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={onShut}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

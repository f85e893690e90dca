import { Pressable, Text } from 'react-native';
import { toast as sonner } from 'sonner-native';

const LONG_MS = 8000;

// The library's own action has no role, and is too small for a thumb.
function UndoButton({ onPress }: { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="-mr-3 min-h-11 justify-center px-3 active:opacity-60">
      <Text className="font-onest-semibold text-detail text-gold">Undo</Text>
    </Pressable>
  );
}

export const toast = {
  success: (message: string): void => void sonner.success(message),
  info: (message: string): void => void sonner.info(message),
  error: (message: string): void => void sonner.error(message, { duration: LONG_MS, important: true }),

  undo(message: string, onUndo: () => void): void {
    let undone = false;
    const undoOnce = () => {
      // The toast can still be tapped while it slides away.
      if (undone) return;
      undone = true;
      sonner.dismiss(id);
      onUndo();
    };
    const id = sonner.success(message, { duration: LONG_MS, action: <UndoButton onPress={undoOnce} /> });
  },
};

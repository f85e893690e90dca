import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  children: ReactNode;
}

/** Shows for as long as it is mounted. For a question, useConfirm and useChoice are shorter. */
export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
        >
          <Scrim onPress={onClose} />
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="w-full max-w-sm shrink overflow-hidden rounded-3xl bg-surface"
          >
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-5 pt-6">
              <View className="gap-2">
                <SectionTitle title={title} />
                {Boolean(message) && <Text tone="muted">{message}</Text>}
              </View>
              <View className="gap-2">{children}</View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

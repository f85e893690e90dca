import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, RecordArt, Text, Waveform } from '@/components/ui';

/** The record artwork above a short form. When the keyboard opens, the artwork scrolls away and the button stays. */
export function WelcomeFrame({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const artHeight = Math.max(150, Math.min(420, height - 444));
  return (
    <View className="flex-1 bg-surface">
      <StatusBar style="light" />
      <View className="bg-brand" style={{ height: insets.top }} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          bounces={false}
          onLayout={() => scroller.current?.scrollToEnd()}
        >
          <View className="overflow-hidden bg-brand">
            <View className={`justify-between px-6 py-6 ${contentColumn}`} style={{ height: artHeight }}>
              <View className="absolute" style={{ right: -artHeight * 0.17, top: artHeight * 0.1 }}>
                <RecordArt size={artHeight * 0.95} />
              </View>
              <Text variant="heading" weight="semibold" tone="inverse">
                Dancecard
              </Text>
              <Waveform width={124} />
            </View>
          </View>
          <View className={`gap-4 p-6 ${contentColumn}`} style={{ marginBottom: insets.bottom }}>
            <View className="gap-2">
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              <Text tone="muted">{message}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenNoticeContext } from '@/contexts/ScreenNoticeContext';
import { useScreenFocused } from '@/hooks/useScreenFocused';
import { IconButton } from './IconButton';

/** Keeps content at a readable width on tablets. */
export const contentColumn = 'w-full max-w-content self-center';

export interface ScreenFrameProps {
  /** Adds the top bar with Back. An address says where to go when the screen was opened by a link. */
  back?: boolean | Href;
  /** Draws Back as a cross, named "Close". */
  close?: boolean;
  /** Replaces going back. */
  onBack?(): void;
  /** Beside the back button, such as a thread's name. */
  barContent?: ReactNode;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  dark?: boolean;
}

/** Safe areas, top bar, notices and footer, around a body that fills the rest. Screen and ListScreen add the body. */
export function ScreenFrame({
  back,
  close,
  onBack,
  barContent,
  actions,
  footer,
  dark,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const notice = use(ScreenNoticeContext);
  const focused = useScreenFocused();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace(back && back !== true ? back : ('/' as Href));
  }

  return (
    <View
      className={`flex-1 ${dark ? 'bg-show' : 'bg-surface'}`}
      style={{ paddingTop: insets.top, paddingBottom: bottom }}
    >
      {dark && focused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {Boolean(back) && (
          <View className={`min-h-14 flex-row items-center gap-1 py-1 pl-3.5 pr-6 ${contentColumn}`}>
            <IconButton
              icon={close ? 'close' : 'arrow-back'}
              label={close ? 'Close' : 'Back'}
              tone={dark ? 'inverse' : 'ink'}
              onPress={onBack ?? goBack}
            />
            <View className="flex-1">{barContent}</View>
            <View className="shrink flex-row items-center gap-5">{actions}</View>
          </View>
        )}
        {focused && notice}
        <View className="flex-1">{children}</View>
        {Boolean(footer) && (
          <View className={dark ? '' : 'border-t border-hairline'}>
            <View className={`gap-2 px-6 py-3.5 ${contentColumn}`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

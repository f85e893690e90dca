import type { ComponentProps, ReactNode } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as Sonner } from 'sonner-native';
import { colors, fonts, layout, typeScale } from '@/constants/theme';
import { Icon } from './Icon';

const [fontSize, lineHeight] = typeScale.detail;

const TOP_BAR_HEIGHT = 58;
const animation = { enter: FadeIn, exit: FadeOut };

const icons = {
  success: <Icon name="checkmark-circle" tone="inverse" />,
  info: <Icon name="information-circle" tone="inverse" />,
  error: <Icon name="alert-circle" tone="gold" />,
};

const look: ComponentProps<typeof Sonner>['toastOptions'] = {
  toastContainerStyle: { maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  style: { backgroundColor: colors.ink, paddingVertical: 4 },
  toastContentStyle: { alignItems: 'center', gap: 10 },
  textContainerStyle: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  titleStyle: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 8,
    color: colors.surface,
    fontFamily: fonts.medium,
    fontWeight: 'normal',
    fontSize,
    lineHeight,
  },
  buttonsStyle: { marginTop: 0 },
};

/** Draws what utils/toast shows: under the top bar, or raised over it to clear an open sheet. */
export function Toaster({ raised }: { raised: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Sonner
      position="top-center"
      theme="light"
      offset={top + (raised ? 6 : TOP_BAR_HEIGHT)}
      visibleToasts={1}
      animation={animation}
      icons={icons}
      toastOptions={look}
    />
  );
}

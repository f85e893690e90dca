import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { fonts, textColors, typeScale } from '@/constants/theme';

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'className'> {
  value: string;
  onChange(text: string): void;
  dark?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's type. Its container draws the border and shows the focus. */
export function Input({ onChange, dark, style, ...rest }: InputProps): ReactNode {
  // A sheet rises above the keyboard only for its own input, which a browser can't run and doesn't need.
  const liftsSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Control = (liftsSheet ? BottomSheetTextInput : TextInput) as ComponentType<TextInputProps>;
  return (
    <Control
      onChangeText={onChange}
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={dark ? textColors.inverseMuted : textColors.muted}
      style={[
        { color: dark ? textColors.inverse : textColors.ink, fontFamily: fonts.regular, fontSize: typeScale.body[0] },
        { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...rest}
    />
  );
}

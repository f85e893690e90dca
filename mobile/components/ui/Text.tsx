import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { fonts, textColors, typeScale, type TextTone } from '@/constants/theme';

const variants = {
  display: { weight: 'semibold', maxScale: 1.3 },
  title: { weight: 'semibold', maxScale: 1.5 },
  heading: { weight: 'medium', maxScale: 1.8 },
  body: { weight: 'regular', maxScale: 2 },
  detail: { weight: 'regular', maxScale: 2 },
  caption: { weight: 'regular', maxScale: 2 },
} as const;

// Made once, because text is most of what a screen draws.
function stylesOf<Token>(tokens: Record<string, Token>, toStyle: (token: Token) => TextStyle) {
  return StyleSheet.create(Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, toStyle(token)])));
}
const sizes = stylesOf(typeScale, ([fontSize, lineHeight]) => ({ fontSize, lineHeight, minWidth: 0 }));
const tones = stylesOf(textColors, (color) => ({ color }));
const weights = stylesOf(fonts, (fontFamily) => ({ fontFamily }));

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  weight?: keyof typeof fonts;
}

/** All text. Size, colour and weight come from props; className is for layout. */
export function Text({ variant = 'body', tone = 'ink', weight, style, ...rest }: Props): ReactNode {
  const preset = variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={preset.maxScale}
      style={[sizes[variant], tones[tone], weights[weight ?? preset.weight], style]}
      {...rest}
    />
  );
}

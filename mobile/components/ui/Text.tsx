import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fonts, textColors, type TextTone } from '@/constants/theme';

const variants = {
  display: { size: 'text-display', weight: 'semibold', maxScale: 1.3 },
  title: { size: 'text-title', weight: 'semibold', maxScale: 1.5 },
  heading: { size: 'text-heading', weight: 'medium', maxScale: 1.8 },
  body: { size: 'text-body', weight: 'regular', maxScale: 2 },
  detail: { size: 'text-detail', weight: 'regular', maxScale: 2 },
  caption: { size: 'text-caption', weight: 'regular', maxScale: 2 },
} as const;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  weight?: keyof typeof fonts;
}

/** All text. Size, colour and weight come from props; className is for layout. */
export function Text({ variant = 'body', tone = 'ink', weight, className = '', style, ...rest }: Props): ReactNode {
  const preset = variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={preset.maxScale}
      className={`${preset.size} min-w-0 ${className}`}
      style={[{ color: textColors[tone], fontFamily: fonts[weight ?? preset.weight] }, style]}
      {...rest}
    />
  );
}

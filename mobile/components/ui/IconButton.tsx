import type { ReactNode } from 'react';
import type { TextTone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const fills = { plain: '', quiet: 'bg-quiet', primary: 'bg-ink', brand: 'bg-brand', show: 'bg-show-control' };

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof fills;
  tone?: TextTone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
  className = '',
}: Props): ReactNode {
  const onLight = variant === 'plain' || variant === 'quiet';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${fills[variant]} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} tone={tone ?? (onLight ? 'ink' : 'inverse')} />
    </Touchable>
  );
}

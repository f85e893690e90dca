import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { textColors } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { box: 'bg-ink', tone: 'inverse' },
  brand: { box: 'bg-brand', tone: 'inverse' },
  outline: { box: 'border border-line bg-surface', tone: 'ink' },
  danger: { box: 'bg-danger-solid', tone: 'inverse' },
  dangerOutline: { box: 'border border-line bg-surface', tone: 'danger' },
  plain: { box: '', tone: 'ink' },
  show: { box: 'bg-show-control', tone: 'inverse' },
  gold: { box: 'bg-gold', tone: 'ink' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', size = 'large', icon, loading, disabled, className = '' } = props;
  const { box, tone } = variants[variant];
  const height = size === 'large' ? 'min-h-[52px]' : 'min-h-11';
  return (
    <Touchable
      aria-label={props['aria-label']}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${height} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading ? <ActivityIndicator aria-hidden color={textColors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text
        variant={size === 'large' ? 'body' : 'detail'}
        weight="medium"
        tone={tone}
        numberOfLines={3}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

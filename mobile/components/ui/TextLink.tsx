import type { ReactNode } from 'react';
import type { TextTone } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  tone?: TextTone;
  arrow?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

/** Its words line up with the margin, and its target reaches past them. */
export function TextLink({ label, onPress, tone = 'brand', arrow, className = '', ...rest }: Props): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className={`-mx-2.5 min-h-11 shrink flex-row items-center justify-center gap-1 px-2.5 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Text variant="detail" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
      {arrow && <Icon name="arrow-forward" size={14} tone={tone} />}
    </Touchable>
  );
}

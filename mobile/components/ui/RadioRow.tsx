import type { ReactNode } from 'react';
import { haptics } from '@/utils/haptics';
import { Icon, type IconName } from './Icon';
import { RowText, type RowWords } from './RowText';
import { Touchable } from './Touchable';

interface Props extends RowWords {
  icon?: IconName;
  selected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RadioRow({ icon, selected, disabled, onPress, ...words }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      className={`min-h-14 flex-row items-center gap-3 border-b border-hairline py-1.5 ${disabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={22} />}
      <RowText {...words} />
      <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} size={22} tone={selected ? 'brand' : 'muted'} />
    </Touchable>
  );
}

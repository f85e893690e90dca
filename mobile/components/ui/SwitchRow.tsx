import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { Inert } from './Inert';
import { RowText, type RowWords } from './RowText';
import { Touchable } from './Touchable';

interface Props extends RowWords {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

const switchColors = {
  trackColor: { false: colors.line.strong, true: colors.brand.light },
  thumbColor: colors.quiet,
  activeThumbColor: colors.quiet,
};

/** The whole row is the control; the switch in it only shows the state. */
export function SwitchRow({ title, subtitle, value, disabled, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-14 flex-row items-center gap-4 border-b border-hairline py-3 ${disabled ? 'opacity-40' : ''}`}
    >
      <RowText title={title} subtitle={subtitle} />
      <Inert when>
        <Switch value={value} {...switchColors} />
      </Inert>
    </Touchable>
  );
}

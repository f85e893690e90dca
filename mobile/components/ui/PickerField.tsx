import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fieldBorder, FieldFrame, type FieldNotes } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldNotes {
  label: string;
  /** The current choice in words; empty when there is none. */
  text: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like a Field, and opens something to choose from. */
export function PickerField({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  ...notes
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...notes}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        className={`min-h-[58px] flex-row items-center gap-1 py-2 pl-4 pr-3 ${fieldBorder(notes.error)} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="flex-1 gap-px">
          <Text variant="caption" tone={notes.error ? 'danger' : 'muted'}>
            {label}
          </Text>
          <Text tone={text ? 'ink' : 'muted'} numberOfLines={2}>
            {text || placeholder}
          </Text>
        </View>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

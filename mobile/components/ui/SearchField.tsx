import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export function SearchField({
  label,
  className = '',
  ...input
}: InputProps & { label: string; className?: string }): ReactNode {
  const tone = input.dark ? 'inverseMuted' : 'muted';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full pl-4 pr-1 ${input.dark ? 'bg-show-card' : 'bg-quiet'} ${className}`}
    >
      <Icon name="search" tone={tone} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: 48 }}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear" tone={tone} onPress={() => input.onChange('')} />
      )}
    </View>
  );
}

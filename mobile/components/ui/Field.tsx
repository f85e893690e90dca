import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Pressable, View, type TextInput } from 'react-native';
import { fieldBorder, FieldFrame, type FieldNotes } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps, FieldNotes {
  label: string;
  /** Shows a counter. Unlike maxLength it never cuts pasted text: the schema refuses what is too long. */
  limit?: number;
}

export function Field({ label, error, hint, limit, className, ref, onFocus, onBlur, ...rest }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current as TextInput);

  return (
    <FieldFrame
      error={error}
      hint={hint}
      counter={limit ? `${rest.value.length}/${limit}` : undefined}
      className={className}
    >
      <View className={fieldBorder(error, focused)}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => input.current?.focus()}
          className="px-4 pt-2"
        >
          <Text variant="caption" tone={error ? 'danger' : 'muted'}>
            {label}
          </Text>
        </Pressable>
        <Input
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          textAlignVertical={rest.multiline ? 'top' : 'center'}
          style={[
            { minHeight: 32, paddingHorizontal: 16, paddingBottom: 8 },
            rest.multiline && { minHeight: 88, maxHeight: 200, paddingTop: 2 },
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
      </View>
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { haptics } from '@/utils/haptics';
import { FieldFrame, type FieldNotes } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SingleChoice<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: string | null;
  onChange(value: Value): void;
}

interface Props<Value extends string> extends SingleChoice<Value>, FieldNotes {
  /** One line that scrolls out to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  scroll,
  ...notes
}: Props<Value>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-2 ${scroll ? 'px-6' : 'flex-wrap'}`}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            className="min-h-11 max-w-full justify-center py-1"
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
          >
            <View className={`min-w-11 rounded-full px-3.5 py-2 ${chosen ? 'bg-ink' : 'bg-quiet'}`}>
              <Text
                variant="detail"
                weight="medium"
                tone={chosen ? 'inverse' : 'neutral'}
                numberOfLines={1}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return (
    <FieldFrame {...notes}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-6 grow-0"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

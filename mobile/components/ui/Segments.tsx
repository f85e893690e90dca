import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { haptics } from '@/utils/haptics';
import type { SingleChoice } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs within a screen. They scroll out to its edges when they don't fit. */
export function Segments<Value extends string>({ label, options, value, onChange }: SingleChoice<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);

  function choose(next: Value, index: number) {
    haptics.select();
    if (index < options.length / 2) scroller.current?.scrollTo({ x: 0 });
    else scroller.current?.scrollToEnd();
    onChange(next);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-6 shrink-0 grow-0"
      contentContainerClassName="grow px-6"
    >
      <View role="tablist" aria-label={label} className="grow flex-row justify-between gap-4 border-b border-hairline">
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => choose(option.value, index)}
              className={`min-h-11 min-w-11 items-center justify-center border-b-2 ${options.length < 4 ? 'grow' : ''} ${chosen ? 'border-brand' : 'border-transparent'}`}
            >
              <Text variant="detail" weight="medium" tone={chosen ? 'brand' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

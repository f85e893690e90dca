import { EVENT_TYPES, TYPE_LABELS, type EventType } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { FieldFrame } from '@/components/ui/FieldFrame';

const ICONS: Record<EventType, IconName> = {
  wedding: 'heart-outline',
  birthday: 'gift-outline',
  corporate: 'briefcase-outline',
  other: 'sparkles-outline',
};

export function EventTypeField(field: { value: string; error?: string; onChange(type: EventType): void }): ReactNode {
  return (
    <FieldFrame error={field.error}>
      <View role="radiogroup" aria-label="Event type" className="flex-row gap-1.5">
        {EVENT_TYPES.map((type) => {
          const isChosen = type === field.value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isChosen}
              onPress={() => field.onChange(type)}
              className={`flex-1 items-center gap-1 rounded-xl py-2.5 ${isChosen ? 'bg-ink' : 'bg-quiet'}`}
            >
              <Icon name={ICONS[type]} tone={isChosen ? 'inverse' : 'brand'} />
              <Text
                adjustsFontSizeToFit
                numberOfLines={1}
                variant="caption"
                weight="medium"
                tone={isChosen ? 'inverse' : 'ink'}
              >
                {TYPE_LABELS[type]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

import type { EventDetail } from '@dancecard/domain/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, ListScreen, Text, Touchable } from '@/components/ui';
import { useShow } from '@/hooks/useShow';
import { countTicked, TICK_LISTS, type Tickable } from './tickLists';

function TickRow({ item, isTicked, onToggle }: { item: Tickable; isTicked: boolean; onToggle(): void }) {
  const tone = isTicked ? 'inverseMuted' : 'inverse';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      className="min-h-16 flex-row gap-4 border-b border-show-control py-4"
    >
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        size={32}
        tone={isTicked ? 'gold' : 'inverseMuted'}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone={tone} className={isTicked ? 'line-through' : ''}>
          {item.title}
        </Text>
        {item.detail !== '' && <Text tone="inverseMuted">{item.detail}</Text>}
        {Boolean(item.cue) && <Text tone={isTicked ? tone : 'gold'}>{item.cue}</Text>}
        {item.note !== '' && (
          <Text variant="heading" weight="regular" tone={tone} className="pt-1">
            {item.note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function TickScreen({ event, list }: { event: EventDetail; list: keyof typeof TICK_LISTS }): ReactNode {
  const { tickedIds, toggleTick } = useShow(event);
  const { label, empty, itemsOf } = TICK_LISTS[list];
  const items = itemsOf(event);
  return (
    <ListScreen
      dark
      back={`/events/${event.id}/show`}
      title={label}
      subtitle={items.length === 0 ? empty : `${countTicked(items, tickedIds)} of ${items.length} played`}
      list={{
        data: items,
        renderItem: ({ item }) => (
          <TickRow item={item} isTicked={tickedIds.includes(item.id)} onToggle={() => toggleTick(item.id)} />
        ),
      }}
    />
  );
}

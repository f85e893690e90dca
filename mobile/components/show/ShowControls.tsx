import type { EventDetail } from '@dancecard/domain/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui';
import type { Show } from '@/hooks/useShow';
import { countTicked, TICK_LISTS } from './tickLists';

const ROOMY_WIDTH = 375;

/** They stay in one place all night, where a thumb finds them without looking. */
export function ShowControls({
  event,
  show,
  onStep,
}: {
  event: EventDetail;
  show: Show;
  onStep: Show['step'];
}): ReactNode {
  const size = useWindowDimensions().width < ROOMY_WIDTH ? 'small' : 'large';
  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Previous"
          variant="show"
          size={size}
          disabled={!show.current}
          onPress={() => onStep(-1)}
          className="flex-1"
        />
        <Button
          label="Next moment"
          variant="gold"
          size={size}
          disabled={!show.next}
          onPress={() => onStep(1)}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-2">
        {Object.entries(TICK_LISTS).map(([list, { label, itemsOf }]) => {
          const items = itemsOf(event);
          return (
            <Button
              key={list}
              label={`${label} ${countTicked(items, show.tickedIds)}/${items.length}`}
              variant="show"
              size={size}
              onPress={() => router.push(`/events/${event.id}/show?list=${list}`)}
              className="flex-1"
            />
          );
        })}
      </View>
    </>
  );
}

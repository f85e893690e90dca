import type { EventDetail } from '@dancecard/domain/events';
import { songOf } from '@dancecard/domain/songLists';
import { formatDate } from '@dancecard/domain/time';
import { checkRoomForMoment, formatMomentTime, moveEarlier, type TimelineItem } from '@dancecard/domain/timeline';
import { withOverlaps } from '@dancecard/domain/timelineOverlaps';
import { useMemo, type ReactNode } from 'react';
import { AddButton } from '@/components/music/AddButton';
import { LockNotice } from '@/components/music/LockNotice';
import { EmptyState, ListScreen } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useEditor } from '@/hooks/useEditor';
import { usePlanItems } from '@/hooks/usePlanItems';
import { usePlanLock } from '@/hooks/usePlanLock';
import { useStableCallback } from '@/hooks/useStableCallback';
import { eventHref } from '@/utils/eventHref';
import { haptics } from '@/utils/haptics';
import { ExportLinks } from './ExportLinks';
import { MomentRow } from './MomentRow';
import { MomentSheet } from './MomentSheet';

export function TimelinePlanner({ event }: { event: EventDetail }): ReactNode {
  const { outbox } = useAccount();
  const lock = usePlanLock(event);
  const { remove } = usePlanItems('moment', event);
  const editor = useEditor<TimelineItem | null>();
  const rows = useMemo(() => withOverlaps(event), [event]);

  const moveUp = useStableCallback((moment: TimelineItem) => {
    haptics.select();
    for (const { id, order } of moveEarlier(moment, event.timeline)) {
      outbox.enqueue({ type: 'moment.edit', eventId: event.id, itemId: id, body: { order } });
    }
  });

  return (
    <>
      <ListScreen
        back={eventHref(event.id)}
        title="Timeline"
        subtitle={[formatDate(event.date, 'weekday'), event.venueName].filter(Boolean).join(' · ')}
        actions={rows.length > 0 && <ExportLinks event={event} />}
        footer={
          <AddButton
            label="Add a moment"
            icon="add"
            onPress={() => editor.edit(null)}
            lock={lock}
            full={checkRoomForMoment(rows.length)}
          />
        }
        list={{
          data: rows,
          keyExtractor: ({ moment }) => moment.id,
          ListHeaderComponentStyle: { marginBottom: 12 },
          renderItem: ({ item: { moment, overlap }, index }) => (
            <MomentRow
              moment={moment}
              when={formatMomentTime(moment.time, event)}
              song={songOf(moment, event)}
              overlap={overlap}
              editable={!lock}
              onOpen={editor.edit}
              onDelete={remove}
              onMoveEarlier={rows[index - 1]?.moment.time === moment.time ? moveUp : undefined}
            />
          ),
          ListEmptyComponent: (
            <EmptyState
              icon="time-outline"
              title="No moments yet"
              message="The entrance, the first dance, the cake: each with its time, song and notes."
            />
          ),
        }}
      >
        <LockNotice event={event} lock={lock} />
      </ListScreen>
      {editor.props && <MomentSheet key={editor.key} {...editor.props} event={event} />}
    </>
  );
}

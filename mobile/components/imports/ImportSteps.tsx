import type { EventDetail } from '@dancecard/domain/events';
import type { PlaylistPreview } from '@dancecard/domain/library';
import { checkPlanEditable } from '@dancecard/domain/locks';
import { LIST_LABELS, SONG_LISTS, type SongList } from '@dancecard/domain/music';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, Segments } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { usePastedList } from '@/hooks/usePastedList';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

const LIST_OPTIONS = SONG_LISTS.map((value) => ({ value, label: LIST_LABELS[value] }));

export function ImportSteps({ event, firstList }: { event: EventDetail; firstList: SongList }): ReactNode {
  const lock = checkPlanEditable(event, useAccount().role, useNow());
  const pasted = usePastedList(event.id);
  const [list, setList] = useState(firstList);
  const [read, setRead] = useState<{ preview: PlaylistPreview; wasPasted: boolean }>();
  const allowLeaving = useLeaveGuard(read !== undefined || !pasted.isKept);

  function finish(isNoneLeft: boolean) {
    if (read?.wasPasted && isNoneLeft) pasted.setText('');
    allowLeaving();
    router.dismissTo(`/events/${event.id}/music?list=${list}`);
  }

  const destination = (
    <>
      {lock && <Banner tone="warning" icon="lock-closed" message={lock.message} />}
      <Segments<SongList> label="Add to" options={LIST_OPTIONS} value={list} onChange={setList} />
    </>
  );
  return read ? (
    <ReviewStep
      event={event}
      list={list}
      preview={read.preview}
      isLocked={lock !== null}
      onBack={() => setRead(undefined)}
      onAdded={finish}
    >
      {destination}
    </ReviewStep>
  ) : (
    <SourceStep
      event={event}
      pasted={pasted}
      isLocked={lock !== null}
      onRead={(preview, wasPasted) => setRead({ preview, wasPasted })}
    >
      {destination}
    </SourceStep>
  );
}

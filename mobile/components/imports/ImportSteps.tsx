import type { EventDetail } from '@dancecard/domain/events';
import type { PlaylistPreview } from '@dancecard/domain/library';
import type { SongList } from '@dancecard/domain/music';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LockNotice } from '@/components/music/LockNotice';
import { LIST_OPTIONS } from '@/components/music/segments';
import { Segments } from '@/components/ui';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePastedList } from '@/hooks/usePastedList';
import { usePlanLock } from '@/hooks/usePlanLock';
import type { PickedFile } from '@/services/device';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

export function ImportSteps({ event, firstList }: { event: EventDetail; firstList: SongList }): ReactNode {
  const lock = usePlanLock(event);
  const pasted = usePastedList(event.id);
  const [list, setList] = useState(firstList);
  const [read, setRead] = useState<{ preview: PlaylistPreview; source: PickedFile | string }>();
  const isMounted = useIsMounted();
  const allowLeaving = useLeaveGuard(read !== undefined || !pasted.isKept);

  function finish(isNoneLeft: boolean) {
    if (!isMounted()) return;
    if (read?.source === pasted.text && isNoneLeft) pasted.setText('');
    allowLeaving();
    router.dismissTo(`/events/${event.id}/music?list=${list}`);
  }

  const destination = (
    <>
      {lock && <LockNotice event={event} lock={lock} />}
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
      onRead={(preview, source) => setRead({ preview, source })}
    >
      {destination}
    </SourceStep>
  );
}

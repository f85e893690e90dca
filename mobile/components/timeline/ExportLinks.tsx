import type { EventDetail } from '@dancecard/domain/events';
import { timelineText } from '@dancecard/domain/timelineText';
import type { ReactNode } from 'react';
import { TextLink } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { copyText } from '@/utils/clipboard';
import { toast } from '@/utils/toast';

export function ExportLinks({ event }: { event: EventDetail }): ReactNode {
  const { shareText } = useDevice();
  const share = () =>
    shareText(timelineText(event), `${event.name}: timeline`).catch(() =>
      toast.error('Couldn’t share. Try Copy instead.'),
    );
  return (
    <>
      <TextLink label="Copy" onPress={() => copyText(timelineText(event), 'Timeline copied')} />
      <TextLink label="Export" onPress={share} />
    </>
  );
}

import { checkRoomForDedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import { checkSongPlacement, LIST_LABELS, SONG_LISTS, type SongList } from '@dancecard/domain/music';
import type { Refusal } from '@dancecard/domain/refusal';
import { summarizeList } from '@dancecard/domain/songLists';
import { countOf } from '@dancecard/domain/words';
import type { IconName } from '@/components/ui';

export type Segment = SongList | 'dedications';

export const LIST_OPTIONS = SONG_LISTS.map((value) => ({ value, label: LIST_LABELS[value] }));
export const SEGMENT_OPTIONS = [...LIST_OPTIONS, { value: 'dedications', label: 'Dedications' } as const];

export function segmentNamed(name: string | undefined): Segment {
  return SEGMENT_OPTIONS.find(({ value }) => value === name)?.value ?? 'must';
}

export const EMPTY_SEGMENTS: Record<Segment, { icon: IconName; title: string; message: string }> = {
  must: {
    icon: 'musical-notes-outline',
    title: 'No must-plays yet',
    message: 'The songs that the night can’t end without.',
  },
  love: { icon: 'heart-outline', title: 'No favorites yet', message: 'Songs to play when the moment is right.' },
  dnp: { icon: 'ban-outline', title: 'Nothing banned yet', message: 'These stay off, even if a guest asks.' },
  dedications: {
    icon: 'mic-outline',
    title: 'No dedications yet',
    message: 'A song and a few words for someone special.',
  },
};

export function summarizeSegment(segment: Segment, event: EventDetail): string {
  return segment === 'dedications'
    ? countOf(event.dedications.length, 'dedication')
    : summarizeList(segment, event.songs);
}

export function checkRoomIn(segment: Segment, count: number): Refusal | null {
  return segment === 'dedications'
    ? checkRoomForDedication(count)
    : checkSongPlacement({ list: segment, listSize: count, twins: [] });
}

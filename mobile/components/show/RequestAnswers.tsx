import type { EventDetail } from '@dancecard/domain/events';
import { matchRequest } from '@dancecard/domain/guestRequests';
import { LIST_LABELS } from '@dancecard/domain/music';
import { describeSong, songUses } from '@dancecard/domain/songLists';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

const MAX_ANSWERS = 5;

const LOOKS = {
  dnp: { icon: 'ban', ground: 'bg-show-banned' },
  must: { icon: 'star', ground: 'bg-brand-light' },
  love: { icon: 'heart', ground: 'bg-brand' },
  unlisted: { icon: 'help-circle-outline', ground: 'bg-show-card' },
} as const;

function Answer({
  look,
  verdict,
  words,
  note,
}: {
  look: keyof typeof LOOKS;
  verdict: string;
  words: string;
  note?: string;
}) {
  return (
    <View role="listitem" className={`flex-row items-center gap-3 rounded-xl px-3.5 py-3 ${LOOKS[look].ground}`}>
      <Icon name={LOOKS[look].icon} size={22} tone="inverse" />
      <View className="flex-1">
        <Text weight="semibold" tone="inverse">
          {verdict}
        </Text>
        <Text tone="inverse">{words}</Text>
        {Boolean(note) && (
          <Text variant="detail" tone="inverse">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  event: EventDetail;
  request: string;
  tickedIds: string[];
}

export function RequestAnswers({ event, request, tickedIds }: Props): ReactNode {
  const matches = useMemo(() => matchRequest(request, event.songs), [request, event.songs]);
  const uses = songUses(event);
  const standingOf = (id: string): string[] => (tickedIds.includes(id) ? ['Played'] : (uses.get(id) ?? []));
  return (
    <View aria-live="polite" className="gap-2 pt-3">
      <View role="list" className="gap-2">
        {matches.slice(0, MAX_ANSWERS).map((song) => (
          <Answer
            key={song.id}
            look={song.list}
            verdict={[LIST_LABELS[song.list], ...standingOf(song.id)].join(' · ')}
            words={describeSong(song)}
            note={song.note}
          />
        ))}
        {matches.length === 0 && <Answer look="unlisted" verdict="Not on their lists" words="It’s your call." />}
      </View>
      {matches.length > MAX_ANSWERS && (
        <Text variant="detail" tone="inverseMuted" className="text-center">
          {matches.length - MAX_ANSWERS} more. Keep typing.
        </Text>
      )}
    </View>
  );
}

import type { Role } from '@dancecard/domain/accounts';
import type { Activity } from '@dancecard/domain/events';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle, Text, TextLink } from '@/components/ui';

const FIRST_LINES = 5;

/** By the reader's role, then the actor's. */
const ACTORS: Record<Role, Record<Role, string>> = {
  client: { client: 'You', provider: 'Your DJ' },
  provider: { client: 'Client', provider: 'Staff' },
};

export function EventHistory({ history, role }: { history: Activity[]; role: Role }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  if (history.length === 0) return null;
  const lines = showsAll ? history : history.slice(0, FIRST_LINES);
  return (
    <View>
      <SectionTitle title="History" className="mb-3" />
      {lines.map(({ id, summary, actorRole, createdAt }, index) => (
        <View key={id} className="flex-row gap-3">
          <View className="items-center gap-1.5 pt-1.5">
            <View className={`h-2 w-2 rounded-full ${index === 0 ? 'bg-brand-light' : 'bg-line-strong'}`} />
            {index < lines.length - 1 && <View className="w-px flex-1 bg-line" />}
          </View>
          <View className="flex-1 pb-3">
            <Text variant="detail">{summary}</Text>
            <Text variant="caption" tone="muted">
              {actorRole ? ACTORS[role][actorRole] : 'Square'} · {dayjs(createdAt).format('MMM D, YYYY, h:mm A')}
            </Text>
          </View>
        </View>
      ))}
      {lines.length < history.length && (
        <TextLink label="Show earlier history" onPress={() => setShowsAll(true)} className="self-start" />
      )}
    </View>
  );
}

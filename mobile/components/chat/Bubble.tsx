import { memo, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { TextTone } from '@/constants/theme';
import type { ThreadLine } from '@/stores/threadLines';
import { splitLinks } from '@/utils/links';
import { timeLabel } from '@/utils/messageTimes';
import { toast } from '@/utils/toast';
import { RetryMark } from './RetryMark';

interface Look {
  shape: string;
  text: TextTone;
  caption: TextTone;
}

const theirs: Look = { shape: 'self-start rounded-bl border-hairline bg-surface', text: 'ink', caption: 'muted' };
const ours: Look = { shape: 'self-end rounded-br border-brand bg-brand', text: 'inverse', caption: 'inverseMuted' };
const waiting: Look = {
  shape: 'self-end rounded-br border-brand-light bg-brand-light',
  text: 'inverse',
  caption: 'inverse',
};

const STATUSES: Record<ThreadLine['status'], [Look, (time: string) => string]> = {
  received: [theirs, (time) => time],
  queued: [waiting, () => 'Queued'],
  sending: [ours, (time) => `${time} · Sending`],
  failed: [ours, (time) => time],
  sent: [ours, (time) => `${time} · Sent`],
  read: [ours, (time) => `${time} · Read`],
};

function WebLink({ url, tone }: { url: string; tone: TextTone }) {
  const open = () => Linking.openURL(url).catch(() => toast.error('Couldn’t open that link.'));
  return (
    <Text role="link" tone={tone} onPress={open} className="underline">
      {url}
    </Text>
  );
}

interface Props extends Omit<ThreadLine, 'key'> {
  /** Set on the first message of a day. */
  divider?: string;
}

export const Bubble = memo(function Bubble({ clientId, body, at, status, failure, divider }: Props): ReactNode {
  const [look, caption] = STATUSES[status];
  return (
    <View role="article" className="py-1">
      {divider !== undefined && (
        <Text variant="caption" tone="muted" className="py-2.5 text-center">
          {divider}
        </Text>
      )}
      <View accessible className={`max-w-[82%] gap-0.5 rounded-2xl border px-3.5 py-2 ${look.shape}`}>
        <Text selectable tone={look.text}>
          {splitLinks(body).map(({ text, isLink }, index) =>
            isLink ? <WebLink key={index} url={text} tone={look.text} /> : text,
          )}
        </Text>
        <View className="flex-row items-center gap-1">
          {status === 'queued' && <Icon name="time-outline" size={12} tone={look.caption} />}
          <Text variant="caption" tone={look.caption}>
            {caption(timeLabel(at))}
          </Text>
        </View>
      </View>
      {failure !== undefined && <RetryMark entryId={clientId} body={body} failure={failure} />}
    </View>
  );
});

import { countCharacters } from '@dancecard/domain/fields';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { newMessageSchema } from '@dancecard/domain/messages';
import { formatCount } from '@dancecard/domain/money';
import { useState, type ReactNode } from 'react';
import { Platform, View, type TextStyle } from 'react-native';
import { IconButton, Input, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useDraft } from '@/hooks/useDraft';
import { usePushPermission } from '@/hooks/usePushPermission';

const COUNTER_FROM = MAX_LENGTH.message - 200;
// A long paste stays whole for the user to shorten, but a draft must not outgrow the phone's storage.
const MAX_DRAFT_LENGTH = MAX_LENGTH.message * 25;

// A phone's input grows with its text by itself.
const growsWithText = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });
const inputStyle = [{ minHeight: 44, maxHeight: 124, paddingHorizontal: 18, paddingVertical: 12 }, growsWithText];

export function Composer({ eventId, onSend }: { eventId: string; onSend(): void }): ReactNode {
  const { outbox } = useAccount();
  const askForPush = usePushPermission();
  const [draft, setDraft] = useDraft(eventId);
  const [isFocused, setFocused] = useState(false);
  const length = countCharacters(draft.trim());
  const { data: text, error } = newMessageSchema.shape.body.safeParse(draft);
  const problem = length > 0 ? error?.issues[0]?.message : undefined;

  function send() {
    if (text === undefined) return;
    outbox.enqueue({ type: 'message.send', eventId, body: { text } });
    setDraft('');
    onSend();
    askForPush();
  }

  return (
    <>
      {(problem !== undefined || length >= COUNTER_FROM) && (
        <View className="flex-row justify-end gap-3">
          {problem !== undefined && (
            <Text role="alert" variant="caption" tone="danger" className="flex-1">
              {problem}
            </Text>
          )}
          <Text variant="caption" tone={problem ? 'danger' : 'muted'}>
            {formatCount(length)}/{formatCount(MAX_LENGTH.message)}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-3">
        <View
          className={`flex-1 overflow-hidden rounded-3xl border bg-quiet ${isFocused ? 'border-line-strong' : 'border-quiet'}`}
        >
          <Input
            multiline
            aria-label="Message"
            placeholder="Message"
            maxLength={MAX_DRAFT_LENGTH}
            style={inputStyle}
            value={draft}
            onChange={setDraft}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          variant="brand"
          disabled={text === undefined}
          onPress={send}
          className="mb-px"
        />
      </View>
    </>
  );
}

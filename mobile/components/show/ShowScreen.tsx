import type { EventDetail } from '@dancecard/domain/events';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { contentColumn, Icon, IconButton, ScreenFrame, SearchField, Text, TextLink } from '@/components/ui';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useShow } from '@/hooks/useShow';
import { NextCard } from './NextCard';
import { NowBlock } from './NowBlock';
import { RequestAnswers } from './RequestAnswers';
import { ShiftControl } from './ShiftControl';
import { ShowControls } from './ShowControls';

const FIELD_HEIGHT = 48;

const savedMark = (
  <View className="shrink flex-row items-center gap-1">
    <Icon name="checkmark-circle-outline" size={15} tone="inverseMuted" />
    <Text variant="detail" tone="inverseMuted" className="shrink">
      Saved on this phone
    </Text>
  </View>
);

export function ShowScreen({ event }: { event: EventDetail }): ReactNode {
  const show = useShow(event);
  const isTyping = useKeyboardShown();
  const [request, setRequest] = useState('');
  const scroller = useRef<ScrollView>(null);
  const field = useRef<TextInput>(null);
  const [planHeight, setPlanHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const isFieldOutOfSight = planHeight + FIELD_HEIGHT > bodyHeight;

  // On a small phone, or under the keyboard, the answer would be out of sight.
  function revealAnswer() {
    if (isTyping || request !== '') scroller.current?.scrollTo({ y: planHeight, animated: false });
  }

  function step(by: 1 | -1) {
    show.step(by);
    setRequest('');
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScreenFrame
      dark
      close
      back={`/events/${event.id}`}
      actions={
        <>
          {savedMark}
          {isFieldOutOfSight && (
            <IconButton icon="search" label="Type a request" variant="show" onPress={() => field.current?.focus()} />
          )}
        </>
      }
      footer={!isTyping && <ShowControls event={event} show={show} onStep={step} />}
    >
      <ScrollView
        ref={scroller}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`grow px-6 ${contentColumn}`}
        onLayout={({ nativeEvent }) => {
          setBodyHeight(nativeEvent.layout.height);
          revealAnswer();
        }}
        onContentSizeChange={revealAnswer}
      >
        <View className="gap-5 pb-5" onLayout={({ nativeEvent }) => setPlanHeight(nativeEvent.layout.height)}>
          <NowBlock event={event} show={show} />
          <NextCard event={event} show={show} />
          <ShiftControl lateMin={show.lateMin} onShift={show.shift} />
        </View>
        <SearchField dark label="Check a guest’s request" ref={field} value={request} onChange={setRequest} />
        {request.trim() === '' ? (
          <View className="min-h-14 flex-row items-center gap-3">
            <Text variant="detail" tone="inverseMuted" className="flex-1">
              {show.clock === null ? 'Rehearsal. The night itself starts fresh.' : event.name}
            </Text>
            {show.hasProgress && <TextLink label="Reset" tone="gold" onPress={show.reset} />}
          </View>
        ) : (
          <RequestAnswers event={event} request={request} tickedIds={show.tickedIds} />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

import type { ReactNode, Ref } from 'react';
import { FlatList, ScrollView, View, type FlatListProps } from 'react-native';
import { LONG_LIST, stackedWhenLong } from './longList';
import { contentColumn, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';

interface Props extends ScreenFrameProps {
  title?: string;
  subtitle?: string;
  children?: ReactNode;
}

const body = ({ back }: Props) => `grow px-6 pb-6 ${back ? 'pt-2' : 'pt-6'} ${contentColumn}`;

// With no top bar, the actions sit beside the title.
function Title({ title, subtitle, back, actions, dark }: Props) {
  return title ? <ScreenTitle title={title} subtitle={subtitle} actions={back ? null : actions} dark={dark} /> : null;
}

/** A screen whose title and children scroll, 16 apart, inside the margin. */
export function Screen({ children, scrollRef, ...frame }: Props & { scrollRef?: Ref<ScrollView> }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`gap-4 ${body(frame)}`}
      >
        <Title {...frame} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** A screen around a FlatList, which takes the props in `list`. The title and children scroll away as its header. */
export function ListScreen<Item>({ list, children, ...frame }: Props & { list: FlatListProps<Item> }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        {...LONG_LIST}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${body(frame)} ${stackedWhenLong(list.data?.length)}`}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Title {...frame} />
            {children}
          </View>
        }
        {...list}
      />
    </ScreenFrame>
  );
}

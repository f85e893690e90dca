import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner, SectionTitle, Text } from '@/components/ui';
import { signInAs, useInbox, type SignInSteps } from './inbox';
import { InboxCard } from './InboxCard';
import { TestLogins } from './TestLogins';

const WIDEST_TABLET = 1024;
const SHOWN_ITEMS = 30;

interface PanelProps extends SignInSteps {
  apiUrl: string;
}

function SidePanel({ apiUrl, ...steps }: PanelProps) {
  const inbox = useInbox(apiUrl);
  if (!inbox) return <Banner message={`Waiting for the server at ${apiUrl}`} className="m-6" />;
  return (
    <ScrollView contentContainerClassName="gap-3 p-6">
      <TestLogins logins={inbox.logins} onChoose={(email) => signInAs(email, apiUrl, steps)} />
      <SectionTitle
        title="Inbox"
        subtitle="Mail and notifications land here in place of being sent."
        className="mt-3"
      />
      {inbox.items.length === 0 && <Text tone="muted">Nothing yet</Text>}
      {inbox.items.slice(0, SHOWN_ITEMS).map((item) => (
        <InboxCard key={item.id} item={item} />
      ))}
    </ScrollView>
  );
}

/** On a wide window, shows the app at a phone's size beside the test logins and the inbox. */
export function DevFrame({ children, ...panel }: PanelProps & { children: ReactNode }): ReactNode {
  const wide = useWindowDimensions().width > WIDEST_TABLET;
  const pane = 'h-full max-h-[844px] overflow-clip rounded-[32px] bg-surface';
  return (
    <View className={wide ? 'flex-1 flex-row items-center justify-center gap-6 bg-line p-6' : 'flex-1'}>
      <View role="main" className={wide ? `w-[390px] ${pane}` : 'flex-1 overflow-clip'}>
        {children}
      </View>
      {wide && (
        <View role="complementary" aria-label="Development tools" className={`w-[440px] ${pane}`}>
          <SidePanel {...panel} />
        </View>
      )}
    </View>
  );
}

import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { discardChanges, useConfirm } from '@/hooks/useConfirm';
import { useScreenFocused } from '@/hooks/useScreenFocused';
import { IconButton } from './IconButton';
import { Inert } from './Inert';
import { Overlay } from './Overlay';
import { SectionTitle } from './SectionTitle';
import { SheetSurface, SLIDE_MS } from './SheetSurface';

interface Props {
  open: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Stays under the title while the content scrolls, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** As tall as the screen allows, in place of fitting the content. */
  tall?: boolean;
  /** Asks before closing, because something typed would be lost. */
  dirty?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. Its content is drawn outside the screen, so pass it route parameters as props. */
export function Sheet(props: Props): ReactNode {
  const open = useScreenFocused() && props.open;
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);

  // While it slides away it keeps showing what it last held.
  const lastOpen = useRef(props);
  useLayoutEffect(() => {
    if (open) lastOpen.current = props;
  });

  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => setMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);

  return mounted && <MountedSheet {...(open ? props : lastOpen.current)} open={open} />;
}

function MountedSheet({ open, onClose, title, subtitle, header, footer, tall, dirty, children }: Props) {
  const confirm = useConfirm();
  const { bottom } = useSafeAreaInsets();
  const [headHeight, setHeadHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footHeight, setFootHeight] = useState(0);

  async function requestClose() {
    if (open && (!dirty || (await confirm(discardChanges)))) onClose();
  }

  return (
    <Overlay onBack={requestClose}>
      <SheetSurface
        open={open}
        contentHeight={tall ? undefined : headHeight + bodyHeight + footHeight}
        draggable={!dirty}
        onRequestClose={requestClose}
      >
        <Inert when={!open} role="dialog" aria-label={title} onAccessibilityEscape={requestClose} className="flex-1">
          <View className="gap-2 px-6 pb-2" onLayout={(event) => setHeadHeight(event.nativeEvent.layout.height)}>
            <SectionTitle
              title={title}
              subtitle={subtitle}
              action={
                <IconButton
                  icon="close"
                  label="Close"
                  tone="muted"
                  onPress={requestClose}
                  className="-mr-3 self-start"
                />
              }
            />
            {header}
          </View>
          <ScrollView
            className="flex-1"
            contentContainerClassName="gap-3 px-6 pb-2 pt-1"
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_, height) => setBodyHeight(height)}
          >
            {children}
          </ScrollView>
          <View
            className={`gap-2 px-6 ${footer ? 'pt-2' : ''}`}
            style={{ paddingBottom: Math.max(bottom, 16) }}
            onLayout={(event) => setFootHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </Inert>
      </SheetSurface>
    </Overlay>
  );
}

import type { Checkout } from '@dancecard/domain/payments';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Overlay, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import type { CheckoutFlow } from '@/hooks/useCheckout';

/** Square's page, over the whole app. */
export function HostedCheckout({ checkout, flow }: { checkout: Checkout; flow: CheckoutFlow }): ReactNode {
  const { CheckoutBrowser } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = () => flow.cancel(checkout);
  return (
    <Overlay onBack={cancel}>
      <View
        role="dialog"
        aria-label="Secure checkout"
        className="flex-1 bg-surface"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="min-h-14 flex-row items-center gap-2 border-b border-hairline pl-6 pr-3">
          <Icon name="lock-closed" size={16} tone="brand" />
          <Text role="heading" aria-level={2} weight="medium" className="flex-1">
            Secure checkout
          </Text>
          <Button label="Cancel" variant="plain" size="small" loading={flow.isCancelling} onPress={cancel} />
        </View>
        {/* On iOS the web view makes room for the keyboard by itself. */}
        <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
          {checkout.url !== null && (
            <CheckoutBrowser url={checkout.url} returnUrl={checkout.returnUrl} onReturn={flow.finish} />
          )}
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

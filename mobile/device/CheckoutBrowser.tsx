import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { ErrorState, LoadingState } from '@/components/ui';
import type { CheckoutBrowserProps } from '@/services/device';

export function CheckoutBrowser({ url, returnUrl, onReturn }: CheckoutBrowserProps): ReactNode {
  const returned = useRef(false);
  const [failed, setFailed] = useState(false);
  const fail = () => setFailed(!returned.current);

  function mayLoad(page: { url: string }): boolean {
    if (!page.url.startsWith(returnUrl)) return true;
    if (!returned.current) onReturn();
    returned.current = true;
    return false;
  }

  if (failed) return <ErrorState title="Couldn’t load checkout" onRetry={() => setFailed(false)} />;
  return (
    <WebView
      source={{ uri: url }}
      startInLoadingState
      renderLoading={() => (
        <View className="absolute inset-0 bg-surface">
          <LoadingState label="Opening checkout" />
        </View>
      )}
      onShouldStartLoadWithRequest={mayLoad}
      // Android loads the page without asking when the answer above is slow.
      onNavigationStateChange={mayLoad}
      onError={fail}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
}

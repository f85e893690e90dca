import { useEffect, useRef, type ReactNode } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { CheckoutBrowserProps } from '@/services/device';

/** A page can't watch where a frame of another origin goes, so the return page posts its own address. */
export function CheckoutBrowser({ url, returnUrl, onReturn }: CheckoutBrowserProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const finish = useStableCallback(onReturn);

  useEffect(() => {
    function listen({ source, data }: MessageEvent) {
      if (source !== frame.current?.contentWindow || !String(data?.returnUrl).startsWith(returnUrl)) return;
      window.removeEventListener('message', listen);
      finish();
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [url, returnUrl, finish]);

  return <iframe ref={frame} title="Checkout" src={url} className="h-full w-full flex-1" />;
}

import { createHash } from 'node:crypto';
import { Content } from '../platform/route';

// A web view sees this page's address by itself. A page that frames the checkout has to be told.
const SCRIPT = "parent.postMessage({ returnUrl: location.href }, '*')";
const STYLE = 'body { margin: 30vh 24px 0; font: 16px/1.5 system-ui, sans-serif; color: #191313; text-align: center }';

const allowed = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The same for everyone and with nothing to press, so any page may frame it. Reaching it proves no payment. */
export const returnPage = new Content(
  'text/html; charset=utf-8',
  `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Confirming payment</title>
<style>${STYLE}</style>
<h1>Confirming payment</h1>
<p>You can go back to Dancecard. Your payment appears there as soon as Square confirms it.</p>
<script>${SCRIPT}</script>
</html>`,
  {
    'content-security-policy': `default-src 'none'; script-src ${allowed(SCRIPT)}; style-src ${allowed(STYLE)}; frame-ancestors *`,
  },
);

import Bugsnag, { type Breadcrumb } from '@bugsnag/expo';
import type { Device } from '@/services/device';

// Query strings hold what users searched for.
function stripQueries({ metadata }: Breadcrumb): void {
  for (const [key, value] of Object.entries(metadata)) {
    if (typeof value === 'string') metadata[key] = value.replace(/\?\S+/g, '');
  }
}

/** Starts Bugsnag when there is a key, and returns how to report a crash. */
export function startCrashReports(apiKey: string | undefined): Device['reportCrash'] {
  if (!apiKey) return (error) => console.error(error);
  Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: ['error', 'navigation', 'request', 'state'],
    redactedKeys: [/authorization|token|code|email|phone|body/i],
    onBreadcrumb: stripQueries,
  });
  return (error) => Bugsnag.notify(error);
}

import Bugsnag from '@bugsnag/expo';
import { startCrashReports } from './crashReports';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

test('Bugsnag stays off without a key', () => {
  startCrashReports('');
  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('a report carries neither logs nor what was searched for', () => {
  const crash = new Error('crash');
  startCrashReports('key')(crash);
  const [{ enabledBreadcrumbTypes, onBreadcrumb }] = Bugsnag.start.mock.lastCall;
  const request = { metadata: { status: 200, url: 'http://localhost/events?q=Maya' } };
  onBreadcrumb(request);

  expect(Bugsnag.notify).toHaveBeenCalledWith(crash);
  expect(enabledBreadcrumbTypes).not.toContain('log');
  expect(request.metadata).toEqual({ status: 200, url: 'http://localhost/events' });
});

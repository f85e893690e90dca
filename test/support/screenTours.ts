const type = (label, text) => (phone) => phone.fill(label, text);
const cutSignal = (phone) => phone.context.setOffline(true);
const answer = (path, handler) => (phone) => phone.page.route(({ pathname }) => pathname === path, handler);
const spinnerShows = (phone) => phone.field('Loading').waitFor();
const hang = () => {};
const fail = (route) =>
  route.fulfill({
    status: 409,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { code: 'conflict', message: 'Something went wrong' } },
  });

/**
 * Every screen, sheet and main state, by who sees it. A row holds its name, words that it shows, and the steps to it from
 * the row above: the names of what to tap, or functions of the phone. Client and provider see `fillAwkwardSeason`.
 */
export const TOURS = {
  visitor: [
    ['Sign-in', 'Dancecard'],
    ['Code', 'Check your e-mail', type('E-mail', `${'visitor'.repeat(9)}@example.test`), 'Sign in'],
    ['Wrong code', 'Sign-in failed, try again', type('Code', '000000'), 'Sign in'],
  ],
  newcomer: [
    ['Welcome', 'What’s your name?'],
    ['No events', 'No events yet', type('Name', 'Maya'), 'Continue'],
    ['No messages', 'No messages yet', 'Messages'],
    ['Event form', 'Step 1 of 3', 'Events', 'Add an event'],
    ['Event form errors', 'Event name is required', 'Save and continue'],
  ],
  client: [
    ['Events', 'Confirmed'],
    ['Event detail', 'Confirmed.', /^Wedding/],
    ['Edit event', 'Edit event', 'Edit'],
    ['Music', 'At Last', 'Back', /^Music/],
    ['Song', 'Note', /^Song/],
    ['Song ideas', 'Show more', 'Close', 'Add a song'],
    ['Search results', 'Results', type('Search songs or artists', 'chicken dance')],
    ['Custom song', 'Did you mean', 'Add a custom song'],
    ['Conflict', 'Already on Do Not Play', /^Chicken Dance/],
    ['Empty list', 'No favorites yet', 'Keep on Do Not Play', 'Close', 'Close', 'Love List'],
    ['Import', 'Import songs', 'Import'],
    ['Import review', 'Matched', type('Paste your list', `ABBA - Dancing Queen\n${'Long'.repeat(50)}`), 'Review songs'],
    ['Dedications', '1 dedication', /^Add \d/, 'Dedications'],
    ['Dedication', 'Edit dedication', /^For Nana/],
    ['Timeline', 'Export', 'Close', 'Back', /^Timeline/],
    ['Moment', 'New moment', 'Add a moment'],
    ['Payments', 'History', 'Close', 'Back', /^Payments/],
    ['Pay balance', 'Balance due', 'Pay balance'],
    ['Declined', 'Declined.', 'Close', 'Back', 'Back', /^Acme/],
    ['Package picker', 'Diamond', 'Back', /^Dad/, 'Change package'],
    ['Pay deposit', 'Deposit due', /^Choose Golden/],
    ['Pay by Zelle', 'Zelle instructions', /^Zelle/, /^(Pay|Continue)/],
    ['Messages', /^You: /, 'Close', 'Back', 'Back', /^Messages/],
    ['Thread', 'Is there power near the lawn?', /^Wedding/],
    ['Queued message', 'Queued', cutSignal, type('Message', 'Could we fade it early?'), 'Send'],
    ['Outbox', 'Unsent changes', /^Offline/],
    ['Profile', 'Your details', 'Back', 'Back', 'Profile'],
    ['Your details', 'Phone (optional)', 'Edit your details'],
    ['Delete account', 'Delete your account?', 'Close', 'Delete account'],
  ],
  provider: [
    ['Bookings', 'Confirmed'],
    ['Decline', 'Decline this request', 'Decline'],
    ['Calendar', 'Free', 'Close', 'Calendar'],
    ['New booking', 'Save booking', 'Back', 'New booking'],
    ['Request', 'Requested.', 'Back', /Maximiliana/],
    ['Agreed price', 'The price for this booking only', 'Change package or price', /^Choose Golden/],
    ['Refund due', 'History', 'Close', 'Back', 'Back', /Acme/, /^Payments/],
    ['Refund', 'Amount ($)', 'Refund'],
    ['Event detail', 'Confirmed.', 'Close', 'Back', 'Back', /Wedding/],
    ['Payments', 'Reject', /^Payments/],
    ['Record payment', 'Promised, not received', 'Record payment'],
    ['Crate', 'Missing', 'Close', 'Back', /^Crate/],
    ['Versions', /^Until you choose/, /^At Last/],
    ['Library', 'Your library', 'Close', 'Library'],
    ['Show mode', /^NEXT/, 'Close', 'Back', /^Show mode/],
    ['Show mode, under way', /^NOW/, 'Next moment', 'Next moment'],
    ['Guest’s request', 'Do Not Play', type('Check a guest’s request', 'chicken')],
    ['Played list', '0 of 1 played', /^Dedications/],
    ['Messages', /^Client/, 'Back', 'Close', 'Back', /^Messages/],
    ['Packages', 'Diamond', 'Packages'],
    ['Package', 'Package name', /^Edit Golden/],
    ['Settings', 'Business name', 'Close', 'Settings'],
    ['Payment details', 'Save', 'Edit payment details'],
    ['Failed load', 'Try again', 'Close', answer('/events', fail), /^Bookings/, type('Search bookings', 'oak')],
    ['Loading', 'Bookings', answer('/events', hang), type('Search bookings', 'barn'), spinnerShows],
    ['Offline, with nothing saved', 'Needs connection', cutSignal],
  ],
};

/** Takes the phone through a tour, and calls `look` with the name of each row once it shows. */
export async function walk(phone, tour, look) {
  for (const [name, words, ...steps] of tour) {
    for (const step of steps) {
      if (typeof step === 'function') await step(phone);
      else await phone.tap(step);
    }
    await phone.see(words);
    await look(name);
  }
}

export const chatPath = (event) => `/events/${event.id}/chat`;

export async function send(phone, text) {
  await phone.fill('Message', text);
  await phone.tap('Send');
}

/** The texts that match, from the top of the screen down. */
export function fromTheTop(phone, pattern) {
  return phone.text(pattern).evaluateAll((elements) => {
    const top = (element) => element.getBoundingClientRect().top;
    return elements.sort((a, b) => top(a) - top(b)).map((element) => element.textContent);
  });
}

/** Sends the app to the background ('hidden') or brings it back ('visible'). */
export function setVisibility(phone, state) {
  return phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

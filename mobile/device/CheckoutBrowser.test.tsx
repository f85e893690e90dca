import { fireEvent, render, screen } from '@testing-library/react-native';
import { CheckoutBrowser } from './CheckoutBrowser';

const url = 'http://localhost/pay';
const returnUrl = 'http://localhost/return';
const page = () => screen.UNSAFE_getByType('WebView');

function openCheckout() {
  const onReturn = jest.fn();
  render(<CheckoutBrowser url={url} returnUrl={returnUrl} onReturn={onReturn} />);
  return onReturn;
}

test('loads checkout pages and stops at the return address', () => {
  const onReturn = openCheckout();
  expect(page().props.onShouldStartLoadWithRequest({ url })).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();
  expect(page().props.onShouldStartLoadWithRequest({ url: `${returnUrl}?orderId=1` })).toBe(false);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('returns once when the page loads without asking', () => {
  const onReturn = openCheckout();
  fireEvent(page(), 'navigationStateChange', { url: returnUrl, loading: true });
  fireEvent(page(), 'navigationStateChange', { url: returnUrl, loading: false });
  fireEvent(page(), 'error');
  expect(onReturn).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Couldn’t load checkout')).toBeNull();
});

test('a page that fails to load can be tried again', () => {
  openCheckout();
  fireEvent(page(), 'error');
  expect(screen.getByText('Couldn’t load checkout')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(page().props.source).toEqual({ uri: url });
});

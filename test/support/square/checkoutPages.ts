import { formatMoney } from '@dancecard/domain/money';
import express, { type Router } from 'express';
import type { Link, Seller } from './seller';

const STYLE = `
  * { box-sizing: border-box; margin: 0 }
  body { background: #f7f7f7; color: #1a1a1a; font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 420px; margin: auto; padding: 28px 24px; text-align: center; overflow-wrap: anywhere }
  h1 { font-size: 17px; font-weight: 500 }
  p, dt { color: #5c5c5c; font-size: 14px }
  p { margin-top: 12px }
  .amount { margin: 0; color: inherit; font-size: 40px; font-weight: 700 }
  dl { margin: 20px 0; border: 1px solid #dcdcdc; border-radius: 10px; background: #fff }
  dl div { display: flex; justify-content: space-between; align-items: center; padding: 12px 16px }
  dl div + div { border-top: 1px solid #ececec }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 8px; font: inherit; font-weight: 600; cursor: pointer }
  .pay { background: #005ad9; color: #fff }
  .cancel { margin-top: 8px; background: none; color: #005ad9 }`;

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = (content: string): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<style>${STYLE}</style>
<main>${content}</main>
</html>`;

const notice = (title: string, text: string): string => page(`<h1>${title}</h1><p>${text}</p>`);

function checkoutPage(link: Link | undefined): string {
  if (link?.state === 'paid') return notice('This link has been paid', 'Nothing more will be charged.');
  if (link?.state !== 'open') return notice('This link is no longer available', 'Nothing was charged.');
  const { name, price_money: price } = link.request.quick_pay;
  return page(`
    <h1>${escapeHtml(name)}</h1>
    <p class="amount">${formatMoney(price.amount)}</p>
    <dl>
      <div><dt>Test card</dt><dd>Visa •••• 1111</dd></div>
      <div><dt>Expires</dt><dd>12/40</dd></div>
    </dl>
    <form method="post">
      <button class="pay" formaction="${link.url}/pay">Pay</button>
      <button class="cancel" formaction="${link.url}/cancel">Cancel</button>
    </form>
    <p>A stand-in for Square. No money moves.</p>`);
}

/** What the buyer sees. As at Square, only a payment leads back to the seller's site. */
export function checkoutPages(seller: Seller): Router {
  return express
    .Router()
    .get('/:id', ({ params }, response) => void response.send(checkoutPage(seller.link(params.id))))
    .post('/:id/cancel', (_request, response) => {
      response.send(notice('Payment cancelled', 'Nothing was charged. Leave the checkout to go back to the app.'));
    })
    .post('/:id/pay', ({ params }, response) => {
      const link = seller.link(params.id);
      if (link?.state === 'open') seller.pay(link.id);
      const returnUrl = link?.state === 'paid' && link.request.checkout_options?.redirect_url;
      if (returnUrl) response.redirect(303, `${returnUrl}?orderId=${link.orderId}`);
      else response.send(checkoutPage(link));
    });
}

/** The row, on the screen or in the top sheet, whose name starts with these words. */
export const rowOf = (phone, words) => phone.page.getByRole('button', { name: new RegExp(`^${words}`) }).first();

/** Searches in the open sheet and taps the result. */
export async function pickFromSearch(phone, query, result) {
  await phone.fill('Search songs or artists', query);
  await phone.see('Results');
  await rowOf(phone, result).click();
}

/** Drags the row that shows `words` to the left, with a finger. The full distance deletes it. */
export async function swipeLeft(phone, words, distance = 210) {
  await phone.text(words).click({ trial: true });
  const { y, height } = await phone.text(words).boundingBox();
  const input = await phone.context.newCDPSession(phone.page);
  const touch = (type, x) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + height / 2 }] : [] });
  await touch('touchStart', 280);
  for (let x = 265; x >= 280 - distance; x -= 15) {
    await touch('touchMove', x);
    if (x === 205) await phone.see('Delete');
  }
  await touch('touchEnd');
}

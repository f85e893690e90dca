import { readFile } from 'node:fs/promises';

/** Taps a button that opens the file picker, and picks a file with this content. */
export async function pickFile(phone, button, name, content) {
  const [picker] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await picker.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Taps a button that shares a file, and resolves to that file. */
export async function sharedFile(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

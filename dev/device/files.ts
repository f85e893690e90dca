import type { Device, PickedFile } from '@/services/device';

export function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function asPicked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    upload: ({ url, method, headers, onProgress }) =>
      new Promise((resolve, reject) => {
        // fetch can't report an upload's progress.
        const request = new XMLHttpRequest();
        request.open(method, url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / Math.max(total, 1));
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error('The upload got no reply.'));
        request.send(file);
      }),
  };
}

export const files: Device['files'] = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? asPicked(file) : null);
      };
      document.body.appendChild(input).click();
    }),
  share: async ({ name, mimeType, bytes }) => download(name, new Blob([new Uint8Array(bytes)], { type: mimeType })),
};

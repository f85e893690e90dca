import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
// Only this API streams an upload and reports its progress.
import { createUploadTask, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import type { Device, PickedFile } from '@/services/device';

function asPicked({ name, size, uri }: DocumentPickerAsset): PickedFile {
  return {
    name,
    size: size ?? new File(uri).size,
    async upload({ url, method, headers, onProgress }) {
      // A background session would wait for a connection for ever in place of failing.
      const options = { httpMethod: method, headers, sessionType: FileSystemSessionType.FOREGROUND };
      const reply = await createUploadTask(url, uri, options, ({ totalBytesSent, totalBytesExpectedToSend }) =>
        onProgress?.(totalBytesSent / Math.max(totalBytesExpectedToSend, 1)),
      ).uploadAsync();
      if (!reply) throw new Error('The upload got no reply.');
      return { status: reply.status, body: reply.body };
    },
  };
}

export const files: Device['files'] = {
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? asPicked(asset) : null;
  },
  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

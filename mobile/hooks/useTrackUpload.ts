import { checkFileSize } from '@dancecard/domain/library';
import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { useDevice } from '@/contexts/DeviceContext';
import { refusalOf } from '@/services/apiError';
import type { PickedFile } from '@/services/device';
import { toast } from '@/utils/toast';
import { useIsMounted } from './useIsMounted';

export interface TrackUpload<Reply> {
  /** What is on its way. Pasted text has no name. */
  sending: { fileName?: string; fraction: number } | null;
  failure: { fileName?: string; message: string } | null;
  /** Null when the user backs out, or picks a file past the limit. */
  pick(): Promise<PickedFile | null>;
  /** Null on a failure. */
  send(content: PickedFile | string): Promise<Reply | null>;
}

const nameOf = (content: PickedFile | string): string | undefined =>
  typeof content === 'string' ? undefined : content.name;

/** Sends a playlist or a library to be read. What is too large never leaves the phone. */
export function useTrackUpload<Reply>(method: 'POST' | 'PUT', path: string, maxBytes: number): TrackUpload<Reply> {
  const { api } = useAccount();
  const { files } = useDevice();
  const [sending, setSending] = useState<TrackUpload<Reply>['sending']>(null);
  const [failure, setFailure] = useState<TrackUpload<Reply>['failure']>(null);
  const isMounted = useIsMounted();

  function admit(content: PickedFile | string): boolean {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content).length : content.size;
    const refusal = checkFileSize(bytes, maxBytes);
    setFailure(refusal && { fileName: nameOf(content), message: refusal.message });
    return !refusal;
  }

  async function pick(): Promise<PickedFile | null> {
    try {
      const file = await files.pick();
      return file && admit(file) ? file : null;
    } catch {
      setFailure({ fileName: 'that file', message: 'Save a copy on this phone and choose it again.' });
      return null;
    }
  }

  async function send(content: PickedFile | string): Promise<Reply | null> {
    if (!admit(content)) return null;
    const fileName = nameOf(content);
    setSending({ fileName, fraction: 0 });
    try {
      return await api.upload<Reply>(method, path, content, (fraction) =>
        setSending((current) => current && { fileName, fraction }),
      );
    } catch (error) {
      const { message } = refusalOf(error);
      if (isMounted()) setFailure({ fileName, message });
      else toast.error(`Couldn’t import ${fileName ?? 'your list'}. ${message}`);
      return null;
    } finally {
      setSending(null);
    }
  }

  return { sending, failure, pick, send };
}

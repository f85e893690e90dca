import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { useDevice } from '@/contexts/DeviceContext';
import { refusalOf } from '@/services/apiError';
import { toast } from '@/utils/toast';

interface ServerFile {
  path: string;
  name: string;
  mimeType: string;
}

/** Fetches a file from the server and opens the share sheet with it. A failure shows as a toast. */
export function useSharedDownload({ path, ...file }: ServerFile): { isBusy: boolean; share(): Promise<void> } {
  const { api } = useAccount();
  const { files } = useDevice();
  const [isBusy, setBusy] = useState(false);

  async function share(): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    try {
      await files.share({ ...file, bytes: await api.download(path) });
    } catch (error) {
      toast.error(refusalOf(error).message);
    }
    setBusy(false);
  }

  return { isBusy, share };
}

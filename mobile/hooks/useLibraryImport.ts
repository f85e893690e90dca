import type { Library, LibraryImport } from '@dancecard/domain/library';
import { MAX_IMPORT } from '@dancecard/domain/limits';
import { countOf } from '@dancecard/domain/words';
import { useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { dependsOnBusiness, libraryStatus } from '@/stores/resources';
import { haptics } from '@/utils/haptics';
import { useConfirm } from './useConfirm';
import { useTrackUpload, type TrackUpload } from './useTrackUpload';

interface Importer extends Pick<TrackUpload<LibraryImport>, 'sending' | 'failure'> {
  result: LibraryImport | null;
  start(): Promise<void>;
}

/** Picks a file and makes it the library, asking first if it replaces `current`. */
export function useLibraryImport(current: Library | null): Importer {
  const { cache } = useAccount();
  const confirm = useConfirm();
  const { sending, failure, pick, send } = useTrackUpload<LibraryImport>('PUT', '/library', MAX_IMPORT.library.bytes);
  const [result, setResult] = useState<LibraryImport | null>(null);

  async function start(): Promise<void> {
    const file = await pick();
    if (!file) return;
    const mayReplace =
      !current ||
      (await confirm({
        title: 'Replace your library?',
        message: `${file.name} takes the place of the ${countOf(current.trackCount, 'track')} you have now.`,
        confirmLabel: 'Replace',
      }));
    if (!mayReplace) return;
    setResult(null);
    const imported = await send(file);
    if (!imported) return;
    setResult(imported);
    haptics.success();
    await cache.update(libraryStatus, () => ({ library: imported }));
    cache.invalidate(dependsOnBusiness);
  }

  return { sending, failure, result: failure ? null : result, start };
}

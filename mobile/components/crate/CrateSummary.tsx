import type { Library } from '@dancecard/domain/library';
import type { ReactNode } from 'react';
import { describeLibrary } from '@/components/library/describeLibrary';
import { Card, ProgressBar, Text } from '@/components/ui';

interface Props {
  library: Library;
  owned: number;
  wanted: number;
}

export function CrateSummary({ library, owned, wanted }: Props): ReactNode {
  return (
    <Card className="mt-1 gap-2">
      <Text variant="heading">
        {owned} of {wanted} in your library
      </Text>
      <ProgressBar fraction={owned / wanted} label="Songs in your library" />
      <Text variant="detail" tone="muted">
        {library.source} · {describeLibrary(library)}
      </Text>
    </Card>
  );
}

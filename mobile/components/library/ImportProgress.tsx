import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeepAwake } from '@/components/KeepAwake';
import { Card, ProgressBar, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

export function ImportProgress({ fileName, fraction }: { fileName?: string; fraction: number }): ReactNode {
  return (
    <Card className="gap-2">
      <KeepAwake />
      <View className="flex-row items-center gap-2">
        <Text weight="medium" className="flex-1">
          {fraction < 1 ? `Uploading · ${Math.floor(fraction * 100)}%` : 'Making your tracks searchable'}
        </Text>
        <ActivityIndicator aria-hidden color={colors.brand.DEFAULT} />
      </View>
      <ProgressBar fraction={fraction} label={`Uploading ${fileName}`} />
      <Text variant="detail" tone="muted">
        Keep Dancecard open until it’s done.
      </Text>
    </Card>
  );
}

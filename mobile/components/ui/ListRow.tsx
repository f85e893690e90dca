import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { RowBody } from './RowBody';
import { RowText, type RowWords } from './RowText';

interface Props extends RowWords {
  icon?: IconName;
  /** In place of the icon, such as a cover. */
  leading?: ReactNode;
  /** Something to read at the end of the row, such as a chip. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's tappable part. */
  action?: ReactNode;
  badge?: number;
  chevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  icon,
  leading,
  trailing,
  action,
  badge = 0,
  onPress,
  chevron = Boolean(onPress && !action),
  ...words
}: Props): ReactNode {
  return (
    <View className="flex-row items-center border-b border-hairline">
      <RowBody onPress={onPress} className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5">
        {icon && (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-quiet">
            <Icon name={icon} tone="brand" />
          </View>
        )}
        {leading}
        <RowText {...words} lines={2} />
        {trailing}
        <Badge count={badge} />
        {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
      </RowBody>
      {action}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface Props {
  tone?: Tone;
  /** A bold lead-in on the message's line, such as "Confirmed." */
  title?: string;
  message?: string;
  /** Null leaves the icon out. */
  icon?: IconName | null;
  action?: { label: string; onPress(): void; arrow?: boolean };
  className?: string;
}

export function Banner({
  tone = 'neutral',
  title,
  message,
  icon = icons[tone],
  action,
  className = '',
}: Props): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-xl px-3.5 ${className}`}
      style={{ backgroundColor: colors[tone].tint }}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="detail" tone={tone} className="flex-1 py-3">
        {Boolean(title) && (
          <Text variant="detail" weight="semibold" tone={tone}>
            {title}
          </Text>
        )}
        {title && message ? ` ${message}` : message}
      </Text>
      {action && <TextLink {...action} tone={tone} className="max-w-[40%]" />}
    </View>
  );
}

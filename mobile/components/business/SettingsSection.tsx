import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow, SectionTitle, TextLink } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { SettingsSheet, type SettingsPart } from './SettingsSheet';

export function SettingsSection({ group, business, children }: PropsWithChildren<SettingsPart>): ReactNode {
  const editor = useEditor<SettingsPart>();
  const edit = () => editor.edit({ group, business });
  return (
    <View>
      <SectionTitle
        title={group.title}
        subtitle={group.subtitle}
        action={<TextLink label="Edit" aria-label={`Edit ${group.title.toLowerCase()}`} onPress={edit} />}
      />
      {group.fields.map(({ name, label }) => (
        <DetailRow key={name} label={label} value={String(business[name]) || 'Not set'} />
      ))}
      {children}
      {editor.props && <SettingsSheet key={editor.key} {...editor.props} />}
    </View>
  );
}

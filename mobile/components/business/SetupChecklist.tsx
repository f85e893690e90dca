import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Icon, SectionTitle, Text, TextLink, Touchable } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useNote } from '@/hooks/useNote';
import { useResource } from '@/hooks/useResource';
import { overview, settings } from '@/stores/resources';
import { BUSINESS, PAYMENT_DETAILS } from './settingsGroups';
import { SettingsSheet, type SettingsPart } from './SettingsSheet';

function Step({ label, isDone, open }: { label: string; isDone: boolean; open(): void }) {
  return (
    <Touchable
      aria-label={isDone ? `${label}, done` : label}
      onPress={open}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={22} tone={isDone ? 'success' : 'muted'} />
      <Text tone={isDone ? 'muted' : 'ink'} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

/** Leads a new provider through what clients will see. It goes once that is done, or when they hide it. */
export function SetupChecklist(): ReactNode {
  const business = useResource(settings).data;
  const counts = useResource(overview).data;
  const editor = useEditor<SettingsPart>();
  const [isHidden, setHidden] = useNote<boolean>('setup/hidden');
  const [sawPackages = false, setSawPackages] = useNote<boolean>('setup/packages');
  if (!business || !counts) return null;

  const hasName = business.businessName !== '';
  const steps = [
    { label: 'Name your business', isDone: hasName, open: () => editor.edit({ group: BUSINESS, business }) },
    {
      label: 'Check your packages',
      // A named business with bookings has done this, perhaps on another phone.
      isDone: sawPackages || (hasName && Object.keys(counts.byStatus).length > 0),
      open() {
        setSawPackages(true);
        router.navigate('/packages');
      },
    },
    {
      label: 'Add payment details',
      isDone: Boolean(business.venmoHandle || business.zelleInstructions || business.cashNote),
      open: () => editor.edit({ group: PAYMENT_DETAILS, business }),
    },
  ];
  const done = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      {!isHidden && done < steps.length && (
        <Card>
          <SectionTitle
            title="Get set up"
            subtitle={`${done} of ${steps.length} done`}
            action={<TextLink label="Hide" tone="muted" onPress={() => setHidden(true)} />}
            className="mb-1"
          />
          {steps.map((step) => (
            <Step key={step.label} {...step} />
          ))}
        </Card>
      )}
      {editor.props && <SettingsSheet key={editor.key} {...editor.props} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { PackagePicker } from '@/components/events/PackagePicker';
import { WithEvent } from '@/components/events/WithEvent';

export default function PackagePickerScreen(): ReactNode {
  return <WithEvent screen={PackagePicker} />;
}

import type { PropsWithChildren } from 'react';

import { Column, SectionHeader } from '@/shared/components';
import { spacing } from '@/shared/theme';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column style={{ marginTop: spacing.md }}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

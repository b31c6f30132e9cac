import type { PropsWithChildren } from 'react';

import { Column, SectionHeader } from '@/shared/components';
import { spacing } from '@/shared/theme';

/** A heading above its cards. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm" style={{ marginTop: spacing.sm }}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

import type { PropsWithChildren } from 'react';

import { spacing } from '@/shared/theme';

import { Column } from './layout';
import { SectionHeader } from './section-header';

/** A heading above its cards, set apart from the content before it. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column style={{ marginTop: spacing.md }}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

import { Redirect, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

import { useMe } from '@/shared/runtime';

/**
 * Shows Testing the first time that an external-only member reaches the tabs, which can be on the
 * way back from joining. After that, Discovery is a tab like any other.
 */
export function StartTabRedirect() {
  const { data: member } = useMe();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const [hasStarted, setHasStarted] = useState(false);

  if (hasStarted || !member?.isExternalOnly || !segments.includes('(tabs)')) return null;
  if (pathname === '/') return <Redirect href="/testing" />;
  setHasStarted(true);
  return null;
}

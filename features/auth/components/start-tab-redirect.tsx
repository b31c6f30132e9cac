import { Redirect, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

import { useMe } from '@/shared/runtime';

/** Starts an external-only member on Testing. After that, Discovery is a tab like any other. */
export function StartTabRedirect() {
  const { data: member } = useMe();
  const pathname = usePathname();
  const [rootSegment] = useSegments();
  const [isPending, setIsPending] = useState(member?.isExternalOnly ?? false);

  // Right after sign-in, the route is still the sign-in screen's.
  if (!isPending || rootSegment !== '(member)') return null;
  if (pathname === '/') return <Redirect href="/testing" />;
  setIsPending(false);
  return null;
}

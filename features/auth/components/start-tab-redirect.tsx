import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useMe } from '@/shared/runtime';

/** Starts an external-only member on Testing. After that, Discovery is a tab like any other. */
export function StartTabRedirect() {
  const { data: member } = useMe();
  const pathname = usePathname();
  const [rootSegment] = useSegments();
  const isPending = useRef(member?.isExternalOnly ?? false);

  // `Redirect` navigates a render later, and would replace the screen of a tapped notification.
  useEffect(() => {
    // Right after sign-in, the route is still the sign-in screen's.
    if (!isPending.current || rootSegment !== '(member)') return;
    isPending.current = false;
    if (pathname === '/') router.replace('/testing');
  }, [pathname, rootSegment]);

  return null;
}

import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useMe } from '@/shared/runtime';

/**
 * Shows Testing the first time that an external-only member reaches the tabs, which can be on the
 * way back from joining. After that, Discovery is a tab like any other.
 */
export function StartTabRedirect() {
  const { data: member } = useMe();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const hasStarted = useRef(false);
  const isExternalMemberOnTabs = member?.isExternalOnly === true && segments.includes('(tabs)');

  // <Redirect> navigates later, and would replace the screen that a cold-start notification opened.
  useEffect(() => {
    if (hasStarted.current || !isExternalMemberOnTabs) return;
    hasStarted.current = true;
    if (pathname === '/') router.replace('/testing');
  }, [isExternalMemberOnTabs, pathname]);

  return null;
}

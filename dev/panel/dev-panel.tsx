import { useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet, Text } from '@/shared/components';
import { useAuthStatus } from '@/shared/runtime';
import { createThemedStyles, spacing } from '@/shared/theme';

import { ClockSection } from './clock-section';
import { InstalledAppsSection } from './installed-apps-section';
import { NoticesSection } from './notices-section';
import { usePhone } from './panel-hooks';
import { PhoneSection } from './phone-section';
import { TestLoginsSection } from './test-logins-section';

/** A handle in the screen's margin that opens the controls of the fake phone and the dev server. */
export function DevPanel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [{ isDevPanelHidden }] = usePhone();
  const isSignedIn = useAuthStatus() === 'signedIn';
  const [isOpen, setIsOpen] = useState(false);
  const openPanel = () => setIsOpen(true);
  const closePanel = () => setIsOpen(false);

  if (isDevPanelHidden) return null;

  return (
    <>
      {isSignedIn ? (
        <Pressable
          role="button"
          aria-label="Dev panel"
          hitSlop={spacing.sm}
          onPress={openPanel}
          style={[styles.handle, styles.edgeHandle]}
        />
      ) : (
        <Pressable
          role="button"
          onPress={openPanel}
          style={[styles.handle, styles.labelledHandle, { top: insets.top + spacing.sm }]}
        >
          <Text variant="label" color="onPrimary">
            Test logins
          </Text>
        </Pressable>
      )}
      <BottomSheet visible={isOpen} onClose={closePanel} title="Dev panel">
        {isSignedIn ? null : <TestLoginsSection onSignedIn={closePanel} />}
        <ClockSection />
        <PhoneSection />
        {isSignedIn ? (
          <>
            <InstalledAppsSection />
            <NoticesSection onTapped={closePanel} />
            <TestLoginsSection onSignedIn={closePanel} />
          </>
        ) : null}
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    right: 0,
    borderTopLeftRadius: spacing.md,
    borderBottomLeftRadius: spacing.md,
    backgroundColor: colors.primary,
  },
  edgeHandle: { top: '45%', width: spacing.md, height: 2 * spacing.xxxl, opacity: 0.5 },
  labelledHandle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));

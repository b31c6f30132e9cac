import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing, useIsShortWindow, type Tone } from '@/shared/theme';

import { Button, type ButtonProps } from './button';
import { IconTile } from './icon';
import { Column } from './layout';
import { TesterProgressRing } from './tester-progress-ring';
import { Text } from './text';

const LAYOUTS = {
  regular: { ringSize: 132, iconSize: 72, gap: 'xl', paddingVertical: spacing.xxxl },
  compact: { ringSize: 88, iconSize: 52, gap: 'md', paddingVertical: spacing.sm },
} as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const { ringSize, iconSize, gap, paddingVertical } =
    LAYOUTS[useIsShortWindow() ? 'compact' : 'regular'];
  return (
    <Column
      align="center"
      justify="center"
      gap={gap}
      style={[styles.container, { paddingVertical }]}
    >
      <TesterProgressRing testerCount={0} size={ringSize} decorative>
        <IconTile icon={icon} tone={tone} size={iconSize} shape="circle" />
      </TesterProgressRing>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs" style={styles.actions}>
          {action && <Button size="large" {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg },
  text: { maxWidth: '100%' },
  actions: { minWidth: 220, maxWidth: '100%' },
});

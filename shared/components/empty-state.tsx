import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { Button, type ButtonProps } from './button';
import { IconTile } from './icon';
import { Column } from './layout';
import { TesterProgressRing } from './tester-progress-ring';
import { Text } from './text';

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
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <TesterProgressRing testerCount={0} size={132} decorative>
        <IconTile icon={icon} tone={tone} size={72} shape="circle" />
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
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  text: { maxWidth: '100%' },
  actions: { minWidth: 220, maxWidth: '100%' },
});

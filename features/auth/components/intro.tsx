import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Text } from '@/shared/components';
import { spacing, type Tone } from '@/shared/theme';

interface IntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
  emphasis?: string;
  tone?: Tone;
}

/** The icon, heading and explanation at the top of a screen without a header title. */
export function Intro({ icon, title, message, emphasis, tone }: IntroProps) {
  return (
    <Column gap="lg" style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary" emphasis={emphasis}>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });

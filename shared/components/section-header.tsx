import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/shared/theme';

import { Row, TextColumn } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({ title, description, action }: SectionHeaderProps) {
  return (
    <Row wrap>
      <TextColumn>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </TextColumn>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="caption" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

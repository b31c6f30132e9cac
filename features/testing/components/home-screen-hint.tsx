import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/shared/components';
import { sizes, spacing } from '@/shared/theme';

export function HomeScreenHint() {
  const { t } = useTranslation('testing');
  return (
    <Row gap="sm" style={styles.hint}>
      <Icon icon={Info} size={sizes.iconSmall} />
      <Text variant="caption" color="textSecondary">
        {t('homeScreenHint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.sm } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/components';

/** A change of the balance, with its sign. */
export function CreditAmount({ delta }: { delta: number }) {
  const { t } = useTranslation('credits');
  const isGain = delta > 0;
  return (
    <Text weight="semibold" color={isGain ? 'success' : 'text'} style={styles.amount}>
      {t(isGain ? 'history.gain' : 'history.loss', { count: Math.abs(delta) })}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });

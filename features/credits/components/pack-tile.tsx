import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card, Column, Text, Touchable } from '@/shared/components';
import { createThemedStyles, opacity, radius, spacing, useTheme } from '@/shared/theme';

import type { PricedPack } from '../queries';

interface PackTileProps {
  pack: PricedPack;
  isBuying: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PackTile({ pack, isBuying, disabled, onPress }: PackTileProps) {
  const { t } = useTranslation('credits');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('packs.buy', { count: pack.credits, price: pack.localizedPrice })}
      aria-busy={isBuying}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, disabled && !isBuying && styles.disabled]}
    >
      <Card style={styles.card}>
        <Column align="center" gap="none">
          <Text variant="title">{pack.credits}</Text>
          <Text variant="caption" color="textSecondary">
            {t('balance.unit', { count: pack.credits })}
          </Text>
        </Column>
        <View style={styles.price}>
          {isBuying ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Text weight="semibold" color="primary">
              {pack.localizedPrice}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, minWidth: '30%' },
  disabled: { opacity: opacity.disabled },
  card: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
  price: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));

import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import type { App } from '@/shared/api';
import { AppIcon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

const ICON_SIZE = 28;
const MAX_CHIP_WIDTH = 200;

export function AppSwitcher({ apps, selectedId }: { apps: App[]; selectedId: string }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" style={styles.list}>
        {apps.map((app) => {
          const isSelected = app.id === selectedId;
          return (
            <Touchable
              key={app.id}
              role="tab"
              aria-label={app.name}
              aria-selected={isSelected}
              onPress={() => router.setParams({ appId: app.id })}
              style={[styles.chip, isSelected && styles.selected]}
            >
              <AppIcon app={app} size={ICON_SIZE} shape="circle" />
              <Text
                variant="caption"
                weight="medium"
                color={isSelected ? 'primary' : 'text'}
                numberOfLines={1}
              >
                {app.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  list: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));

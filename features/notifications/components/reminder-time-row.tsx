import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow, Text, Touchable } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

const HOURS_PER_DAY = 24;
const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);

/** A day on which no time zone skips an hour for daylight saving. */
const REFERENCE_DAY = [2024, 0, 15] as const;

interface ReminderTimeRowProps {
  hour: number;
  onChange: (hour: number) => void;
}

export function ReminderTimeRow({ hour: selectedHour, onChange }: ReminderTimeRowProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatHour(hour: number): string {
    return formatTime(new Date(...REFERENCE_DAY, hour));
  }

  function selectHour(hour: number) {
    setIsSheetVisible(false);
    onChange(hour);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('settings.reminderTime')}
        value={formatHour(selectedHour)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('settings.reminderTime')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('settings.reminderTime')} style={styles.grid}>
          {HOURS.map((hour) => (
            <Touchable
              key={hour}
              role="radio"
              aria-checked={hour === selectedHour}
              onPress={() => selectHour(hour)}
              style={[styles.hour, hour === selectedHour && styles.selectedHour]}
            >
              <Text weight="medium" color={hour === selectedHour ? 'onPrimary' : 'text'}>
                {formatHour(hour)}
              </Text>
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  hour: {
    minWidth: '23%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedHour: { backgroundColor: colors.primary },
}));

import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BugReportType } from '@/shared/api';
import { Icon, Row, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/theme';

import { TYPE_APPEARANCE } from '../appearance';

const MIN_OPTION_WIDTH = 96;

interface TypePickerProps {
  value: BugReportType;
  onChange: (type: BugReportType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Row role="radiogroup" aria-label={t('form.typeLabel')} gap="sm" align="stretch" wrap>
      {Object.values(BugReportType).map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              { flexBasis: MIN_OPTION_WIDTH * fontScale },
              isSelected && styles.selected,
            ]}
          >
            <Icon icon={TYPE_APPEARANCE[type].icon} color={color} />
            <Text variant="caption" weight="medium" align="center" color={color}>
              {t(`type.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));

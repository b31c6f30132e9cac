import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';

type StepState = 'done' | 'current' | 'upcoming';

/** The numbered circle of one step, also for vertical lists of instructions. */
export function StepMarker({ number, state }: { number: number; state: StepState }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' ? (
        <Icon icon={Check} color="onPrimary" size={sizes.iconSmall} />
      ) : (
        <Text
          variant="label"
          weight="semibold"
          color={state === 'current' ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

function getStepState(index: number, currentIndex: number): StepState {
  if (index < currentIndex) return 'done';
  return index === currentIndex ? 'current' : 'upcoming';
}

interface StepperProps {
  steps: readonly string[];
  /** Zero-based. */
  currentIndex: number;
}

export function Stepper({ steps, currentIndex }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderConnector(targetIndex: number) {
    const isVisible = targetIndex > 0 && targetIndex < steps.length;
    const lineStyle = targetIndex <= currentIndex ? styles.passedLine : styles.line;
    return <View style={[styles.connector, isVisible && lineStyle]} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('stepper', {
        number: currentIndex + 1,
        total: steps.length,
        label: steps[currentIndex],
      })}
      style={styles.stepper}
    >
      {steps.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.markerRow}>
            {renderConnector(index)}
            <StepMarker number={index + 1} state={getStepState(index, currentIndex)} />
            {renderConnector(index + 1)}
          </View>
          <Text
            variant="label"
            align="center"
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'primary' : 'textSecondary'}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.sm },
  markerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  connector: { flex: 1, height: 2 },
  line: { backgroundColor: colors.outline },
  passedLine: { backgroundColor: colors.primary },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  upcoming: { borderColor: colors.outline },
}));

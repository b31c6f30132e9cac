import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Column, Notice, StepMarker, Text, Touchable } from '@/shared/components';
import { useMe } from '@/shared/runtime';
import { createThemedStyles, sizes, spacing } from '@/shared/theme';

import { useSetupSteps, type SetupStep } from '../hooks/use-setup-steps';
import type { TodayItem } from '../today';

/** The distance from the card's padding to the centre of a `StepMarker`. */
const MARKER_RADIUS = 15;

function StepBody({ step, price }: { step: SetupStep; price: string | undefined }) {
  const { t } = useTranslation('testing');
  const email = useMe().data?.testerEmail;
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {t(`setup.${step.name}.description`)}
      </Text>
      {step.name === 'install' && price && (
        <Notice tone="warning" message={t('setup.install.price', { price })} emphasis={price} />
      )}
      {step.isGoogleStep && <Notice message={t('setup.account', { email })} emphasis={email} />}
      {step.actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </Column>
  );
}

/** Expands the first step that is not done. A tap expands any other, until that step changes. */
export function SetupSteps({ item }: { item: TodayItem }) {
  const { t } = useTranslation('testing');
  const styles = useStyles();
  const steps = useSetupSteps(item);
  const nextIndex = steps.findIndex((step) => !step.isDone);
  const doneCount = steps.filter((step) => step.isDone).length;
  const [selection, setSelection] = useState<{ index: number; doneCount: number }>();
  const expandedIndex = selection?.doneCount === doneCount ? selection.index : nextIndex;

  return (
    <Card variant="list" style={styles.card}>
      {steps.map((step, index) => {
        const isExpanded = index === expandedIndex;
        const title = t(`setup.${step.name}.title`);
        const pendingState = isExpanded ? 'current' : 'upcoming';
        return (
          <View key={step.name}>
            <Touchable
              aria-expanded={isExpanded}
              aria-label={t(step.isDone ? 'setup.doneStep' : 'setup.step', {
                number: index + 1,
                title,
              })}
              onPress={() => setSelection({ index, doneCount })}
              style={styles.heading}
            >
              <StepMarker number={index + 1} state={step.isDone ? 'done' : pendingState} />
              <Text
                weight={isExpanded ? 'semibold' : 'medium'}
                color={isExpanded ? 'text' : 'textSecondary'}
              >
                {title}
              </Text>
            </Touchable>
            {isExpanded && (
              <View style={[styles.body, index < steps.length - 1 && styles.connector]}>
                <StepBody step={step} price={item.assignment.app.price} />
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.sm },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  body: {
    marginLeft: MARKER_RADIUS - 1,
    paddingLeft: MARKER_RADIUS - 1 + spacing.md,
    paddingBottom: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.surface,
  },
  connector: { borderLeftColor: colors.outline },
}));

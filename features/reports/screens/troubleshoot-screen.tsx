import { router, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  navigateBack,
  QueryView,
  Row,
  StackScreen,
  StepMarker,
  Text,
  Touchable,
  useOpenUrl,
} from '@/shared/components';
import { getCountryName } from '@/shared/i18n';
import { useAssignment } from '@/shared/queries';
import { useMe } from '@/shared/runtime';
import { sizes, spacing } from '@/shared/theme';

import { CHECKS, TroubleshootCheck } from '../components/troubleshoot-check';

/** Guided checks for Play's "App not available". The last one leads to a `session_failed` report. */
export function TroubleshootScreen() {
  const { t } = useTranslation('reports');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAssignment(id);
  const country = useMe().data?.country;
  const openUrl = useOpenUrl();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [triedChecks, setTriedChecks] = useState<string[]>([]);
  const isLastCheck = currentIndex === CHECKS.length - 1;

  function continueAfterFailure() {
    const nextTriedChecks = CHECKS.filter(
      (check, index) => index === currentIndex || triedChecks.includes(check),
    );
    setTriedChecks(nextTriedChecks);
    if (!isLastCheck) {
      setCurrentIndex(currentIndex + 1);
      return;
    }
    const lines = [
      t('troubleshoot.report.introduction'),
      ...nextTriedChecks.map((check) => t(`troubleshoot.${check}.summary`)),
      ...(country ? [t('troubleshoot.report.country', { country: getCountryName(country) })] : []),
    ];
    const title = t('troubleshoot.report.title');
    router.push({
      pathname: '/assignments/[id]/report',
      params: { id, type: 'session_failed', title, steps: lines.join('\n') },
    });
  }

  const footer = query.data && (
    <>
      <Button
        size="large"
        label={t(isLastCheck ? 'troubleshoot.tellDeveloper' : 'troubleshoot.stillFailing')}
        onPress={continueAfterFailure}
      />
      <Button variant="text" label={t('troubleshoot.solved')} onPress={navigateBack} />
    </>
  );

  return (
    <StackScreen title={t('troubleshoot.title')} subtitle={query.data?.app.name} footer={footer}>
      <QueryView query={query}>
        {(assignment) =>
          CHECKS.map((check, index) => {
            const isCurrent = index === currentIndex;
            const otherState = triedChecks.includes(check) ? 'done' : 'upcoming';
            return (
              <Card key={check} tone={isCurrent ? 'primary' : undefined}>
                <Touchable
                  aria-label={t(`troubleshoot.${check}.title`)}
                  aria-expanded={isCurrent}
                  onPress={() => setCurrentIndex(index)}
                  style={styles.heading}
                >
                  <Row>
                    <StepMarker number={index + 1} state={isCurrent ? 'current' : otherState} />
                    <Text variant="cardTitle" weight={isCurrent ? 'semibold' : 'medium'}>
                      {t(`troubleshoot.${check}.title`)}
                    </Text>
                  </Row>
                </Touchable>
                {isCurrent && (
                  <>
                    <TroubleshootCheck check={check} />
                    <Button
                      variant="outline"
                      icon={ExternalLink}
                      label={t('troubleshoot.retryOptIn')}
                      onPress={() => openUrl(assignment.optInUrl)}
                    />
                  </>
                )}
              </Card>
            );
          })
        }
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingVertical: spacing.sm,
  },
});

import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InviteMismatch, InvitePreview } from '@/shared/api';
import {
  AppIcon,
  Card,
  Column,
  ListRow,
  NameHeading,
  Notice,
  REQUIRED_DAY_COUNT,
  REQUIRED_TESTER_COUNT,
  StepMarker,
  TesterProgressRing,
  Text,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

const STEPS = ['install', 'open', 'report'] as const;

interface InviteSummaryProps {
  preview: InvitePreview;
  mismatches: InviteMismatch[];
}

/** All that a tester should know before joining. The warnings come first, so that they are seen. */
export function InviteSummary({ preview, mismatches }: InviteSummaryProps) {
  const { t } = useTranslation('invites');
  const { getCodeMessage } = useProblemMessages();
  const { app, ownerName, description } = preview;

  return (
    <>
      <Column align="center" justify="center" style={styles.hero}>
        <TesterProgressRing testerCount={REQUIRED_TESTER_COUNT - 1} size={112} decorative>
          <AppIcon app={app} size={76} shape="circle" />
        </TesterProgressRing>
        <Column gap="none" style={styles.heading}>
          <Text color="textSecondary" align="center" emphasis={ownerName}>
            {t('invite.from', { ownerName })}
          </Text>
          <NameHeading name={app.name} variant="title" align="center" />
        </Column>
      </Column>
      {app.price ? (
        <Notice
          tone="warning"
          icon={Tag}
          message={t('invite.price', { price: app.price })}
          emphasis={app.price}
        />
      ) : null}
      {mismatches.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={[...mismatches.map(getCodeMessage), t('invite.mismatch')].join(' ')}
        />
      )}
      <Card variant="list">
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<StepMarker number={index + 1} state="current" />}
            title={t(`invite.steps.${step}.title`)}
            description={t(`invite.steps.${step}.description`, { dayCount: REQUIRED_DAY_COUNT })}
          />
        ))}
      </Card>
      {description ? (
        <Card>
          <Column gap="xs">
            <Text role="heading" variant="cardTitle">
              {t('invite.about')}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </Column>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingVertical: spacing.xs },
  heading: { alignSelf: 'stretch' },
});

import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import {
  Card,
  Column,
  CopyField,
  IconButton,
  MemberLine,
  Row,
  SectionHeader,
  StepMarker,
  Text,
  useMemberLabels,
  useOpenUrl,
} from '@/shared/components';
import { useFormatAppName } from '@/shared/i18n';
import { useMe } from '@/shared/runtime';
import { spacing } from '@/shared/theme';

import { useIsSetUp } from '../hooks/use-is-set-up';
import { AcceptedEmblem } from './accepted-emblem';

const STEPS = ['joinGroup', 'optIn', 'install', 'confirm', 'open'] as const;

function OptInLink({ title, appName, url }: { title: string; appName: string; url?: string }) {
  const { t } = useTranslation('handshakes');
  const openUrl = useOpenUrl();
  if (!url) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary" emphasis={appName}>
        {title}
      </Text>
      <Row gap="xs">
        <CopyField
          value={url}
          displayValue={url.replace(/^.*(?=\/testing\/)/, '…')}
          label={t('accepted.copyLink', { appName })}
          style={{ flex: 1 }}
        />
        <IconButton
          icon={ExternalLink}
          color="primary"
          label={t('accepted.openLink', { appName })}
          onPress={() => openUrl(url)}
        />
      </Row>
    </Column>
  );
}

function SetupSteps({ appName }: { appName: string }) {
  const { t } = useTranslation('handshakes');
  const { data: member } = useMe();
  return (
    <Card>
      <SectionHeader
        title={t('accepted.stepsTitle')}
        description={member && t('accepted.account', { email: member.testerEmail })}
      />
      {STEPS.map((step, index) => (
        <Row key={step}>
          <StepMarker
            number={index + 1}
            state={step === 'joinGroup' && member?.groupJoined ? 'done' : 'current'}
          />
          <Text>{t(`accepted.steps.${step}`, { appName })}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** Both opt-in links, and the steps that start the member's own test. */
export function AcceptedHandshake({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const formatAppName = useFormatAppName();
  const isSetUp = useIsSetUp(handshake);
  const { partner, partnerApp, ownApp } = handshake;
  const name = useMemberLabels().formatName(partner);
  const partnerAppName = formatAppName(partnerApp);
  return (
    <>
      <Column style={{ paddingVertical: spacing.md }}>
        <AcceptedEmblem partnerApp={partnerApp} ownApp={ownApp} />
        <Text role="heading" aria-live="polite" variant="section" align="center">
          {t('accepted.title')}
        </Text>
      </Column>
      <Card>
        <MemberLine member={partner} onPress={() => router.push(`/members/${partner.id}`)} />
        <OptInLink
          title={t('accepted.partnerLink', { appName: partnerAppName })}
          appName={partnerAppName}
          url={handshake.partnerAppOptInUrl}
        />
        <OptInLink
          title={t('accepted.ownLink', { name, appName: ownApp.name })}
          appName={ownApp.name}
          url={handshake.ownAppOptInUrl}
        />
      </Card>
      {!isSetUp && <SetupSteps appName={partnerAppName} />}
    </>
  );
}

import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button, CopyField, Text, useOpenUrl } from '@/shared/components';
import { getCountryName } from '@/shared/i18n';
import { useMe, useServerConfig } from '@/shared/runtime';

/** The causes of "App not available", the most common first. */
export const CHECKS = ['account', 'group', 'delay', 'country', 'internalTest'] as const;

/** The instructions of one check, and the value or link that it needs. */
export function TroubleshootCheck({ check }: { check: (typeof CHECKS)[number] }) {
  const { t } = useTranslation('reports');
  const openUrl = useOpenUrl();
  const member = useMe().data;
  const groupUrl = useServerConfig().data?.groupUrl;

  return (
    <>
      <Text color="textSecondary">{t(`troubleshoot.${check}.instructions`)}</Text>
      {(check === 'account' || check === 'group') && member && (
        <CopyField value={member.testerEmail} label={t('troubleshoot.copyEmail')} />
      )}
      {check === 'group' && groupUrl && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('troubleshoot.openGroup')}
          onPress={() => openUrl(groupUrl)}
        />
      )}
      {check === 'country' && member?.country && (
        <Text weight="medium">
          {t('troubleshoot.ownCountry', { country: getCountryName(member.country) })}
        </Text>
      )}
    </>
  );
}

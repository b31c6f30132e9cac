import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ListGroup,
  ListRow,
  navigateBack,
  Notice,
  StackScreen,
  useShowError,
} from '@/shared/components';

import { Intro } from '../components/intro';
import { useReportConsentScreenClosed } from '../hooks/use-ensure-consent';
import { useOpenLegalPage } from '../hooks/use-open-legal-page';
import { useUpdateMe } from '../queries';

const disclosures = [
  { key: 'what', icon: PackageSearch },
  { key: 'when', icon: Clock },
  { key: 'who', icon: Eye },
] as const;

/** The disclosure that Google Play requires before the first installed check. */
export function ConsentScreen() {
  const { t } = useTranslation('auth');
  const updateMe = useUpdateMe();
  const showError = useShowError();
  const openLegalPage = useOpenLegalPage();
  useReportConsentScreenClosed();

  function grantConsent() {
    updateMe.mutate({ installCheckConsent: true }, { onSuccess: navigateBack, onError: showError });
  }

  return (
    <StackScreen
      footer={
        <ButtonRow>
          <Button
            size="large"
            variant="secondary"
            label={t('consent.decline')}
            onPress={navigateBack}
          />
          <Button
            size="large"
            label={t('consent.allow')}
            loading={updateMe.isPending}
            onPress={grantConsent}
          />
        </ButtonRow>
      }
    >
      <Intro icon={ShieldCheck} title={t('consent.title')} message={t('consent.message')} />
      <ListGroup>
        {disclosures.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`consent.${key}.title`)}
            description={t(`consent.${key}.description`)}
          />
        ))}
      </ListGroup>
      <Notice
        message={t('consent.withoutConsent')}
        action={{ label: t('consent.privacy'), onPress: () => openLegalPage('privacy') }}
      />
    </StackScreen>
  );
}

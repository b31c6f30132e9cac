import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import { ListGroup, ListRow } from '@/shared/components';
import { getCountryName } from '@/shared/i18n';
import { ANDROID_VERSIONS_BY_API_LEVEL } from '@/shared/i18n/android-versions';

const MAX_NAMED_COUNTRY_COUNT = 8;

/** What a tester needs: the price, a country that the track is open to, and an Android version. */
export function AppRequirements({ app }: { app: App }) {
  const { t } = useTranslation('discovery');

  function formatCountries(countries: string[]): string {
    if (countries.length === 0) return t('requirements.everyCountry');
    const names = countries.slice(0, MAX_NAMED_COUNTRY_COUNT).map(getCountryName).join(', ');
    const count = countries.length - MAX_NAMED_COUNTRY_COUNT;
    return count > 0 ? t('requirements.moreCountries', { names, count }) : names;
  }

  function formatAndroidVersion(apiLevel: number | undefined): string {
    if (apiLevel === undefined) return t('requirements.anyAndroid');
    const version = ANDROID_VERSIONS_BY_API_LEVEL[apiLevel];
    return version
      ? t('requirements.minAndroid', { version })
      : t('requirements.minApiLevel', { apiLevel });
  }

  return (
    <ListGroup>
      <ListRow
        icon={Tag}
        tone={app.price ? 'warning' : 'neutral'}
        title={app.price ?? t('requirements.free')}
        description={app.price && t('requirements.paid')}
      />
      <ListRow icon={Globe} tone="neutral" title={formatCountries(app.detail?.countries ?? [])} />
      <ListRow
        icon={Smartphone}
        tone="neutral"
        title={formatAndroidVersion(app.detail?.minApiLevel)}
      />
    </ListGroup>
  );
}

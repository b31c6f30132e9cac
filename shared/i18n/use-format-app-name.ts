import { useTranslation } from 'react-i18next';

/** Returns a function that names an app, also one whose owner deleted their account. */
export function useFormatAppName() {
  const { t } = useTranslation();
  return (app: { name: string }) => app.name || t('deletedApp');
}

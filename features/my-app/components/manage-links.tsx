import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import { ListGroup, ListRow } from '@/shared/components';

export function ManageLinks({ app }: { app: App }) {
  const { t } = useTranslation('my-app');
  return (
    <ListGroup>
      <ListRow
        icon={Pencil}
        title={t('manage.edit')}
        onPress={() => router.push(`/my-apps/${app.id}/edit`)}
      />
      <ListRow icon={Plus} title={t('manage.register')} onPress={() => router.push('/register')} />
    </ListGroup>
  );
}

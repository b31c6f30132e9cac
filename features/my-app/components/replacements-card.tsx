import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import type { ReplacementRequest } from '@/shared/api';
import { ListGroup, ListRow } from '@/shared/components';

import { ReplacementRow } from './replacement-row';

export function ReplacementsCard({ requests }: { requests: ReplacementRequest[] }) {
  const { t } = useTranslation('my-app');
  if (requests.length === 0) return null;

  return (
    <ListGroup>
      {requests.map((request) => (
        <ReplacementRow key={request.id} request={request} />
      ))}
      {requests.some(({ progress }) => progress === 'allowance_reached') && (
        <ListRow
          icon={Compass}
          title={t('replacement.browse')}
          onPress={() => router.navigate('/')}
        />
      )}
    </ListGroup>
  );
}

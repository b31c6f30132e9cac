import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useOpenLegalPage } from '@/features/auth';
import type { Member } from '@/shared/api';
import { Icon, ListGroup, ListRow, Section } from '@/shared/components';
import { useQueueItems } from '@/shared/runtime';

export function ActivityLinks({ member }: { member: Member }) {
  const { t } = useTranslation('profile');
  const queuedCount = useQueueItems().length;
  return (
    <Section title={t('sections.activity')}>
      <ListGroup>
        {member.isModerator && (
          <ListRow icon={Gavel} title={t('links.admin')} onPress={() => router.push('/admin')} />
        )}
        {!member.isExternalOnly && (
          <ListRow
            icon={Coins}
            title={t('links.credits')}
            value={String(member.credits)}
            onPress={() => router.push('/credits')}
          />
        )}
        <ListRow icon={Bug} title={t('links.reports')} onPress={() => router.push('/reports')} />
        <ListRow icon={Ticket} title={t('links.join')} onPress={() => router.push('/join')} />
        {queuedCount > 0 && (
          <ListRow
            icon={CloudUpload}
            tone="warning"
            title={t('queue.title')}
            value={String(queuedCount)}
            onPress={() => router.push('/queue')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function AboutLinks() {
  const { t } = useTranslation('profile');
  const openLegalPage = useOpenLegalPage();
  return (
    <Section title={t('sections.about')}>
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('help.title')}
          onPress={() => router.push('/settings/help')}
        />
        <ListRow
          icon={FileText}
          title={t('links.terms')}
          trailing={<Icon icon={ExternalLink} />}
          onPress={() => openLegalPage('terms')}
        />
        <ListRow
          icon={Lock}
          title={t('links.privacy')}
          trailing={<Icon icon={ExternalLink} />}
          onPress={() => openLegalPage('privacy')}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('links.deleteAccount')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}

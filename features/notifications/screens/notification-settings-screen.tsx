import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bug from 'lucide-react-native/icons/bug';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import type { NotificationCategory, NotificationSettings } from '@/shared/api';
import {
  ListGroup,
  QueryView,
  Section,
  Skeleton,
  StackScreen,
  SwitchRow,
  Text,
  useShowError,
} from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { PermissionNotice } from '../components/permission-notice';
import { ReminderTimeRow } from '../components/reminder-time-row';
import { useNotificationSettings, useSaveNotificationSettings } from '../queries';

const CATEGORY_ICONS: Record<NotificationCategory, LucideIcon> = {
  daily_reminder: AlarmClock,
  deadlines: Flag,
  drafts: PenLine,
  handshakes: Handshake,
  reports: Bug,
  offers: Repeat,
  moderation: Shield,
};

function SettingsForm({ savedSettings }: { savedSettings: NotificationSettings }) {
  const { t } = useTranslation('notifications');
  const { data: member } = useMe();
  const save = useSaveNotificationSettings();
  const showError = useShowError();
  // A switch moves at once, and moves back if the request fails.
  const settings = save.isPending ? save.variables : savedSettings;
  const takesPartInExchange = !member?.isExternalOnly;

  function saveChanges(changes: Partial<NotificationSettings>) {
    save.mutate({ ...settings, ...changes }, { onError: showError });
  }

  function renderSwitch(category: NotificationCategory) {
    const otherCategories = settings.disabledCategories.filter((other) => other !== category);
    return (
      <SwitchRow
        icon={CATEGORY_ICONS[category]}
        label={t(`settings.categories.${category}.label`)}
        description={t(`settings.categories.${category}.description`)}
        value={!settings.disabledCategories.includes(category)}
        onChange={(isOn) =>
          saveChanges({
            disabledCategories: isOn ? otherCategories : [...otherCategories, category],
          })
        }
      />
    );
  }

  return (
    <>
      <Section title={t('settings.reminders')}>
        <ListGroup>
          {renderSwitch('daily_reminder')}
          {!settings.disabledCategories.includes('daily_reminder') && (
            <ReminderTimeRow
              hour={settings.dailyReminderHour}
              onChange={(dailyReminderHour) => saveChanges({ dailyReminderHour })}
            />
          )}
          {renderSwitch('deadlines')}
          {takesPartInExchange && renderSwitch('drafts')}
        </ListGroup>
      </Section>
      <Section title={t('settings.activity')}>
        <ListGroup>
          {takesPartInExchange && renderSwitch('handshakes')}
          {renderSwitch('reports')}
          {takesPartInExchange && renderSwitch('offers')}
          {member?.isModerator && renderSwitch('moderation')}
        </ListGroup>
      </Section>
      <Text variant="caption" color="textSecondary">
        {t('settings.footnote')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotificationSettings();
  return (
    <StackScreen title={t('settings.title')} onRefresh={query.refetch}>
      <PermissionNotice />
      <QueryView query={query} skeleton={<Skeleton />}>
        {(settings) => <SettingsForm savedSettings={settings} />}
      </QueryView>
    </StackScreen>
  );
}

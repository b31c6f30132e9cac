import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import {
  AppIcon,
  Card,
  Column,
  NameHeading,
  REQUIRED_DAY_COUNT,
  REQUIRED_TESTER_COUNT,
  Row,
  StatTile,
  TesterProgressRing,
  Text,
  TextColumn,
} from '@/shared/components';

import { AppMarkChips, AppStatusChip } from './app-chips';

const RING_SIZE = 104;
const ICON_SIZE = 68;

/** The top of App Detail: what the app is, and how far its test has come. */
export function AppHeader({ app }: { app: App }) {
  const { t } = useTranslation('discovery');
  return (
    <>
      <Card>
        <Row wrap gap="lg">
          <TesterProgressRing testerCount={app.testerCount} size={RING_SIZE} decorative>
            <AppIcon app={app} size={ICON_SIZE} shape="circle" />
          </TesterProgressRing>
          <TextColumn gap="sm">
            <Column gap="none">
              <NameHeading name={app.name} />
              <Text variant="caption" color="textSecondary" numberOfLines={2} selectable>
                {app.packageId}
              </Text>
            </Column>
            <Row gap="xs" wrap>
              <AppStatusChip status={app.status} />
              <AppMarkChips app={app} />
            </Row>
          </TextColumn>
        </Row>
        <Text color={app.description ? 'text' : 'textSecondary'} selectable>
          {app.description || t('detail.noDescription')}
        </Text>
      </Card>
      <Row wrap align="stretch">
        <StatTile
          icon={Users}
          tone={app.testerCount >= REQUIRED_TESTER_COUNT ? 'success' : 'primary'}
          value={`${app.testerCount}/${REQUIRED_TESTER_COUNT}`}
          label={t('detail.testers')}
        />
        <StatTile
          icon={Calendar}
          value={`${app.dayNumber}/${REQUIRED_DAY_COUNT}`}
          label={t('detail.days')}
        />
      </Row>
    </>
  );
}

import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Column, Row, useOpenUrl, type ButtonProps } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useOpenAppButton } from '../hooks/use-open-app';
import { useInstallStatus } from '../queries';
import type { TodayItem } from '../today';

interface AssignmentActionsProps {
  item: TodayItem;
  /** Shown beside "Open app" once the day is done. */
  sideButton?: ButtonProps;
}

/** The next action as a button, above the rest of "Open app", "Opt-in link" and "Report bug". */
export function AssignmentActions({ item, sideButton }: AssignmentActionsProps) {
  const { t } = useTranslation('testing');
  const { id, flag } = item.assignment;

  if (flag?.reason === 'uninstalled') return <ReinstallActions item={item} />;
  if (item.status !== 'setup') return <ActionGroup item={item} sideButton={sideButton} />;
  return (
    <ActionGroup
      item={item}
      requiredStep={{
        label: t('actions.setUp'),
        icon: ListChecks,
        onPress: () => router.push(`/assignments/${id}/setup`),
      }}
    />
  );
}

function ReinstallActions({ item }: AssignmentActionsProps) {
  const { t } = useTranslation('testing');
  const openUrl = useOpenUrl();
  const { app, storeUrl } = item.assignment;
  const installStatus = useInstallStatus(app.packageId);
  // Buttons shown before the result could swap positions during a press.
  if (installStatus === undefined) return null;

  const reinstall = {
    label: t('actions.reinstall'),
    icon: Download,
    onPress: () => openUrl(storeUrl),
  };
  return (
    <ActionGroup item={item} requiredStep={installStatus === 'installed' ? undefined : reinstall} />
  );
}

interface ActionGroupProps extends AssignmentActionsProps {
  /** Must precede the launch. It becomes the main button, and "Open app" a link. */
  requiredStep?: ButtonProps;
}

function ActionGroup({ item, sideButton, requiredStep }: ActionGroupProps) {
  const { t } = useTranslation('testing');
  const openUrl = useOpenUrl();
  const openApp = useOpenAppButton(item);
  const { id, app, optInUrl } = item.assignment;

  const otherActions: ButtonProps[] = [
    { label: t('actions.optInLink'), icon: ExternalLink, onPress: () => openUrl(optInUrl) },
    {
      label: t('actions.reportBug'),
      icon: Bug,
      onPress: () => router.push(`/assignments/${id}/report`),
    },
  ];
  // Three links share one line only without their icons.
  const links = requiredStep
    ? [openApp, ...otherActions].map((action) => ({ ...action, icon: undefined }))
    : otherActions;
  const button = requiredStep ?? openApp;
  const formatActionLabel = (action: string) => t('actions.forApp', { action, name: app.name });

  return (
    <Column gap="none" style={styles.group}>
      <ButtonRow>
        {sideButton && (
          <Button
            {...sideButton}
            variant="secondary"
            accessibilityLabel={formatActionLabel(sideButton.label)}
          />
        )}
        <Button
          {...button}
          variant={item.status === 'done' ? 'outline' : 'primary'}
          accessibilityLabel={formatActionLabel(button.label)}
        />
      </ButtonRow>
      <Row wrap gap="none" justify="space-around">
        {links.map((link) => (
          <Button
            key={link.label}
            {...link}
            variant="text"
            accessibilityLabel={formatActionLabel(link.label)}
          />
        ))}
      </Row>
    </Column>
  );
}

// The links' touch targets already leave room below their text.
const styles = StyleSheet.create({ group: { marginBottom: -spacing.md } });

import PartyPopper from 'lucide-react-native/icons/party-popper';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import { Card, Celebration, Column, IconButton, IconTile, Row, Text } from '@/shared/components';
import { useServices } from '@/shared/services';

import { useCelebration } from '../hooks/use-celebration';

const SYMBOL_SIZE = 52;

/** Marks the arrival of the 12th tester. */
export function CelebrationCard({ app }: { app: App }) {
  const { t } = useTranslation(['my-app', 'common']);
  const { haptics } = useServices();
  const { isVisible, dismiss } = useCelebration(app);

  useEffect(() => {
    if (isVisible) haptics.play('success');
  }, [isVisible, haptics]);

  if (!isVisible) return null;
  return (
    <Card tone="success" aria-live="polite">
      <Row>
        <Celebration distance={SYMBOL_SIZE}>
          <IconTile icon={PartyPopper} tone="success" shape="circle" size={SYMBOL_SIZE} />
        </Celebration>
        <Column fill gap="none">
          <Text role="heading" variant="cardTitle">
            {t('celebration.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('celebration.message')}
          </Text>
        </Column>
        <IconButton icon={X} label={t('common:actions.close')} onPress={dismiss} />
      </Row>
    </Card>
  );
}

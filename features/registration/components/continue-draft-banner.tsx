import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Icon, Text, TextColumn, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/theme';

import { getStepNumber, REGISTRATION_STEPS } from '../app-form';
import { useDraft } from '../draft/use-draft';

/** Leads back to an unfinished registration. Renders nothing without one. */
export function ContinueDraftBanner({ isSyncEnabled }: { isSyncEnabled?: boolean }) {
  const { t } = useTranslation('registration');
  const styles = useStyles();
  const { draft } = useDraft({ isSyncEnabled });
  if (!draft) return null;

  const name = draft.values.name.trim();
  return (
    <Touchable onPress={() => router.push('/register')} style={styles.banner}>
      <Icon icon={PencilLine} color="warning" />
      <TextColumn>
        <Text variant="caption" weight="semibold" color="warning">
          {name ? t('banner.title', { name }) : t('banner.untitled')}
        </Text>
        <Text variant="caption" color="warning">
          {t('banner.progress', {
            number: getStepNumber(draft.step),
            total: REGISTRATION_STEPS.length,
          })}
        </Text>
      </TextColumn>
      <Text variant="caption" weight="semibold" color="warning">
        {t('banner.continue')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.warningContainer,
  },
}));

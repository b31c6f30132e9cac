import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { SetupStep, type App } from '@/shared/api';
import {
  Button,
  Card,
  CheckboxRow,
  Column,
  SectionHeader,
  showSnackbar,
  useOpenUrl,
  useShowError,
} from '@/shared/components';

import { useSaveSetupSteps } from '../queries';

const SETUP_STEPS = Object.values(SetupStep);

/**
 * What must be true in Play Console before anyone can install. Hidden once all of it is ticked, or
 * the test has started.
 */
export function SetupChecklist({ app }: { app: App }) {
  const { t } = useTranslation('my-app');
  const openUrl = useOpenUrl();
  const showError = useShowError();
  const { mutate, isPending, variables } = useSaveSetupSteps(app.id);
  if (!app.settings || app.status !== 'recruiting') return null;

  const { completedSetupSteps: savedSteps, optInUrl } = app.settings;
  if (savedSteps.length === SETUP_STEPS.length) return null;
  const tickedSteps = isPending ? variables : savedSteps;

  function setStep(step: SetupStep, isTicked: boolean) {
    const otherSteps = tickedSteps.filter((tickedStep) => tickedStep !== step);
    const steps = isTicked ? [...otherSteps, step] : otherSteps;
    mutate(steps, {
      onSuccess: () => steps.length === SETUP_STEPS.length && showSnackbar(t('checklist.done')),
      onError: showError,
    });
  }

  return (
    <Card>
      <SectionHeader
        title={t('checklist.title')}
        description={t('checklist.progress', {
          doneCount: tickedSteps.length,
          total: SETUP_STEPS.length,
        })}
      />
      <Column gap="none">
        {SETUP_STEPS.map((step) => (
          <CheckboxRow
            key={step}
            label={t(`checklist.${step}.label`)}
            description={t(`checklist.${step}.description`)}
            checked={tickedSteps.includes(step)}
            onChange={(isTicked) => setStep(step, isTicked)}
          />
        ))}
      </Column>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('checklist.openLink')}
        onPress={() => openUrl(optInUrl)}
      />
    </Card>
  );
}

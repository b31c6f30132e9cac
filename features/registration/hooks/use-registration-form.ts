import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { App } from '@/shared/api';

import {
  EMPTY_REGISTRATION,
  FIELDS_BY_STEP,
  REGISTRATION_STEPS,
  registrationSchema,
  type RegistrationStep,
  type RegistrationValues,
} from '../app-form';
import { applyAppRefusal } from '../apply-app-refusal';
import type { LocalDraft } from '../draft/draft-record';
import type { DraftStore } from '../draft/draft-store';
import { MissingIconError, useCreateApp } from '../queries';

interface RegistrationFormOptions {
  /** Read on mount only. */
  initialDraft: LocalDraft | null;
  draftStore: DraftStore;
  onRegistered: (app: App) => void;
}

/** The registration's values and current step, saved as a draft on every change. */
export function useRegistrationForm(options: RegistrationFormOptions) {
  const { initialDraft, draftStore, onRegistered } = options;
  const [appId] = useState(() => initialDraft?.appId ?? randomUUID());
  const [step, setStep] = useState<RegistrationStep>(initialDraft?.step ?? 'basics');
  /** A failed submit that concerns no field. */
  const [submitError, setSubmitError] = useState<unknown>(null);
  const createApp = useCreateApp(appId);
  const form = useForm<RegistrationValues>({
    resolver: zodResolver(registrationSchema),
    defaultValues: initialDraft?.values ?? EMPTY_REGISTRATION,
  });

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        // A notification without `name` is not an edit, and must not change `updatedAt`.
        if (!name) return;
        draftStore.save({ appId, step, values: { ...values } });
        // Before the first submit, react-hook-form does not validate a changed field again.
        if (form.getFieldState(name as keyof RegistrationValues).invalid) {
          void form.trigger(name as keyof RegistrationValues);
        }
      },
    });
  }, [appId, draftStore, form, step]);

  function showStep(nextStep: RegistrationStep | undefined) {
    if (!nextStep) return;
    setStep(nextStep);
    setSubmitError(null);
    draftStore.save({ appId, step: nextStep, values: form.getValues() });
  }

  function showFirstStepWith(isInvalid: (field: keyof RegistrationValues) => boolean) {
    showStep(REGISTRATION_STEPS.find((candidate) => FIELDS_BY_STEP[candidate].some(isInvalid)));
  }

  function showRefusal(error: unknown) {
    if (error instanceof MissingIconError) form.setError('icon', { message: 'missing' });
    else if (!applyAppRefusal(error, form)) return setSubmitError(error);
    showFirstStepWith((field) => form.getFieldState(field).invalid);
  }

  const submit = form.handleSubmit(
    async (values) => {
      setSubmitError(null);
      try {
        const app = await createApp.mutateAsync(values);
        draftStore.clear();
        onRegistered(app);
      } catch (error) {
        showRefusal(error);
      }
    },
    (errors) => showFirstStepWith((field) => field in errors),
  );

  const stepIndex = REGISTRATION_STEPS.indexOf(step);

  async function showNextStep() {
    const isValid = await form.trigger(FIELDS_BY_STEP[step], { shouldFocus: true });
    if (isValid) showStep(REGISTRATION_STEPS[stepIndex + 1]);
  }

  function showPreviousStep() {
    showStep(REGISTRATION_STEPS[stepIndex - 1]);
  }

  return { form, step, stepIndex, showNextStep, showPreviousStep, submit, submitError };
}

import { z } from 'zod';

import {
  createAppBodyDescriptionMax,
  createAppBodyNameMax,
} from '@/shared/api/generated/limits/apps';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/shared/forms';
import { localImageSchema } from '@/shared/storage';

import { findPackageIdErrorCode, normalizePackageId } from './package-id';

export const MAX_NAME_LENGTH = createAppBodyNameMax;
export const MAX_DESCRIPTION_LENGTH = createAppBodyDescriptionMax;

const packageIdSchema = z
  .string()
  .overwrite(normalizePackageId)
  .superRefine((packageId, context) => {
    const errorCode = findPackageIdErrorCode(packageId);
    if (errorCode) context.addIssue(errorCode);
  });

/** The text fields that registering and editing share. */
export const appTextSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  packageId: packageIdSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const registrationSchema = appTextSchema.extend({
  icon: localImageSchema.nullable(),
  groupConfirmed: z.boolean().refine((isConfirmed): boolean => isConfirmed, 'required'),
});

export type AppTextValues = z.infer<typeof appTextSchema>;
export type RegistrationValues = z.infer<typeof registrationSchema>;
export type RegistrationField = keyof RegistrationValues;

export const EMPTY_REGISTRATION: RegistrationValues = {
  name: '',
  packageId: '',
  description: '',
  icon: null,
  groupConfirmed: false,
};

export const REGISTRATION_STEPS = ['basics', 'details', 'group'] as const;
export type RegistrationStep = (typeof REGISTRATION_STEPS)[number];

export const FIELDS_BY_STEP: Record<RegistrationStep, RegistrationField[]> = {
  basics: ['name', 'packageId'],
  details: ['icon', 'description'],
  group: ['groupConfirmed'],
};

/** The step's position as the member and the server's `lastStep` count it, from 1. */
export function getStepNumber(step: RegistrationStep): number {
  return REGISTRATION_STEPS.indexOf(step) + 1;
}

export function isRegistrationEmpty(values: RegistrationValues): boolean {
  const text = values.name + values.packageId + values.description;
  return text.trim() === '' && values.icon === null && !values.groupConfirmed;
}

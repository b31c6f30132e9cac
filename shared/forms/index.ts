export { applyServerFieldErrors } from './server-field-errors';
export {
  countCodePoints,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './text-schemas';
export { useDraftStorage, useInitialDraft } from './stored-draft';

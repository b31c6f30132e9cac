export { applyServerFieldErrors } from './server-field-errors';
export {
  countCodePoints,
  createOptionalTextSchema,
  createRequiredTextSchema,
  truncateCodePoints,
} from './text-schemas';
export { useDraftStorage, useInitialDraft } from './stored-draft';
export { usePendingPick } from './use-pending-pick';

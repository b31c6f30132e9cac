export { ContinueDraftBanner } from './components/continue-draft-banner';
export { syncDraft } from './draft/draft-store';
export { useDraft } from './draft/use-draft';
export { EditAppScreen } from './screens/edit-app-screen';
export { RegisterScreen } from './screens/register-screen';

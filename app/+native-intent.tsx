export { redirectSystemPath } from '@/shared/services/android/oauth-redirect';

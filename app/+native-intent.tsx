export { redirectSystemPath } from '@/shared/services/android/incoming-links';

export { QueueScreen as default } from '@/features/profile';

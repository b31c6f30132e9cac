export { TestersScreen as default } from '@/features/my-app';

export { MyAppScreen as default } from '@/features/my-app';

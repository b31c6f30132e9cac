export { EditAppScreen as default } from '@/features/registration';

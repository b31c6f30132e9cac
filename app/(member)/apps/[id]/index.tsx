export { AppDetailScreen as default } from '@/features/discovery';

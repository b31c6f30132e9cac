export { TestingScreen as default } from '@/features/testing';

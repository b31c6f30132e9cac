export { AssignmentScreen as default } from '@/features/testing';

export { NotFoundScreen as default } from '@/features/startup/components/NotFoundScreen';

export { SetDetailScreen as default } from '@/features/catalog/components/SetDetailScreen';

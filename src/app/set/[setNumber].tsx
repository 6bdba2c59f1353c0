export { SetDetailScreen as default } from '@/features/itemDetail/components/SetDetailScreen';

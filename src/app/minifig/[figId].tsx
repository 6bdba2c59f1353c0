export { MinifigDetailScreen as default } from '@/features/itemDetail/components/MinifigDetailScreen';

export { MinifigDetailScreen as default } from '@/features/minifigs/components/MinifigDetailScreen';

export { SellItemScreen as default } from '@/features/collection/components/SellItemScreen';

export { SellItemScreen as default } from '@/features/ownedItems/components/SellItemScreen';

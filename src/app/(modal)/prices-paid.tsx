export { PricesPaidScreen as default } from '@/features/ownedItems/components/PricesPaidScreen';

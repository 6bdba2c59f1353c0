export { PricesPaidScreen as default } from '@/features/collection/components/PricesPaidScreen';

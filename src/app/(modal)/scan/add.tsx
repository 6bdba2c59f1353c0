export { ShelfPurchaseScreen as default } from '@/features/scanner/components/ShelfPurchaseScreen';

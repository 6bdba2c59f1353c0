export { ShelfScreen as default } from '@/features/scanner/components/ShelfScreen';

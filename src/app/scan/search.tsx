export { ManualSearchScreen as default } from '@/features/scanner/components/ManualSearchScreen';

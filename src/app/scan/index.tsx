export { ScannerScreen as default } from '@/features/scanner/components/ScannerScreen';

export { UpgradeScreen as default } from '@/features/investor/components/UpgradeScreen';

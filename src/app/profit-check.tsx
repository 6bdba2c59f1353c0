export { ProfitCheckScreen as default } from '@/features/profitCheck/components/ProfitCheckScreen';

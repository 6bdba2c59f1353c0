export { InsuranceReportScreen as default } from '@/features/reports/components/InsuranceReportScreen';

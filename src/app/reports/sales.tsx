export { SalesReportScreen as default } from '@/features/reports/components/SalesReportScreen';

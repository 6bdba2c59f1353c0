export { PortfolioInsightsScreen as default } from '@/features/insights/components/PortfolioInsightsScreen';

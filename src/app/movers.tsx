export { MoversScreen as default } from '@/features/today/components/MoversScreen';

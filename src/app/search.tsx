export { SearchScreen as default } from '@/features/catalog/components/SearchScreen';

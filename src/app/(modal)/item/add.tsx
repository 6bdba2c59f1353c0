export { AddItemScreen as default } from '@/features/collection/components/AddItemScreen';

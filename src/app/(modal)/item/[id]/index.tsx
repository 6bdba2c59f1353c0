export { EditItemScreen as default } from '@/features/collection/components/EditItemScreen';

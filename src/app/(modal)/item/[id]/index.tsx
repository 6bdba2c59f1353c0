export { EditOwnedItemScreen as default } from '@/features/ownedItems/components/EditOwnedItemScreen';

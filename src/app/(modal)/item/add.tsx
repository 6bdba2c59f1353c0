export { AddOwnedItemScreen as default } from '@/features/ownedItems/components/AddOwnedItemScreen';

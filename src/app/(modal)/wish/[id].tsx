export { EditWishScreen as default } from '@/features/wishlists/components/EditWishScreen';

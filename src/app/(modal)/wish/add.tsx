export { AddWishScreen as default } from '@/features/wishlists/components/AddWishScreen';

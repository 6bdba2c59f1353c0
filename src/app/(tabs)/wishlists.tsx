export { WishlistsScreen as default } from '@/features/wishlists/components/WishlistsScreen';

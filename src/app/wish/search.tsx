export { WishSearchScreen as default } from '@/features/wishlists/components/WishSearchScreen';

export const wishlists = {} as const;

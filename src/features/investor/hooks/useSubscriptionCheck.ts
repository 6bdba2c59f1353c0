// SLOT
export function useSubscriptionCheck(): void {}

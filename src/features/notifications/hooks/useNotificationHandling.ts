// SLOT
export function useNotificationHandling(): void {}

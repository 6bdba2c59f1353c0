// SLOT
export function useLeaderboardSync(): void {}

// SLOT
export function useOwnedMinifigCount(): number | undefined {
  return undefined;
}

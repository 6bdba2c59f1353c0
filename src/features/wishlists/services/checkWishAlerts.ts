import type { Runtime } from '@/runtime/runtime';

// SLOT
export async function checkWishAlerts(_runtime: Runtime): Promise<void> {}

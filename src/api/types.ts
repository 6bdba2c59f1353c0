import type { components } from './schema';

/** The server's bodies by name. `npm run generate:api` writes schema.d.ts. */
export type ApiSchemas = components['schemas'];

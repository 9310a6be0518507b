import { z } from 'zod';

export const serverSchema = z.object({
  id: z.string(),
  baseUrl: z.string(),
  name: z.string(),
  version: z.string(),
  realtimeUrl: z.string(),
  callDomain: z.string(),
});
export type Server = z.infer<typeof serverSchema>;

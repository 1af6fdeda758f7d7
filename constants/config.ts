import { z } from 'zod/v3';

/** The `extra` section of the app config, which the entry point reads from expo-constants. */
export const appConfigSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  support: z.object({ email: z.string(), phone: z.string() }),
  bugsnag: z.object({ apiKey: z.string() }).optional(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

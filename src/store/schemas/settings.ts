import * as z from 'zod/mini';

export const settingsSchema = z.object({ isHapticsEnabled: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { isHapticsEnabled: true };

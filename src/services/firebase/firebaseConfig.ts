import * as z from 'zod/mini';

const requiredValueSchema = z.string().check(z.trim(), z.minLength(1));

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValueSchema.check(z.regex(/^[a-z][a-z0-9-]+$/)),
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValueSchema.check(z.regex(/^\d+:\d+:\w+:\w+$/)),
});

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  appId: string;
}

/** Throws an error that names every variable that is missing or malformed. */
export function readFirebaseConfig(): FirebaseConfig {
  // Expo inlines a variable only where it is spelled out as process.env.EXPO_PUBLIC_NAME.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  if (!result.success) {
    const variableNames = new Set(result.error.issues.map((issue) => String(issue.path[0])));
    throw new Error(
      `Missing or malformed Firebase configuration: ${[...variableNames].join(', ')}. ` +
        'Copy .env.example to .env and fill it in, as docs/deployment.md describes.',
    );
  }
  return {
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}

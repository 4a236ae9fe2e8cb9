import { z } from 'zod';

const requiredText = z.string().min(1);
const httpsUrl = z.url({ protocol: /^https$/ });

const configurationSchema = z.object({
  apiUrl: httpsUrl,
  firebaseApiKey: requiredText,
  firebaseProjectId: requiredText,
  googleWebClientId: requiredText,
  expoProjectId: requiredText,
  privacyUrl: httpsUrl,
  termsUrl: httpsUrl,
  supportUrl: httpsUrl,
});
export type Configuration = z.infer<typeof configurationSchema>;

/** Throws an error that names every missing or invalid value. */
export function readConfiguration(): Configuration {
  // Expo inlines only variables that are written out in full.
  const result = configurationSchema.safeParse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    firebaseApiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    firebaseProjectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    expoProjectId: process.env.EXPO_PUBLIC_EXPO_PROJECT_ID,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
  });
  if (!result.success) {
    throw new Error(
      `invalid app configuration; see .env.example:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

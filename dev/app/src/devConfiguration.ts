import type { Configuration } from '@shelfgrade/frontend/src/services/configuration';
import { z } from 'zod';

/** The addresses that `npm run dev` hands to the bundler. */
export const stack = z
  .object({ auth: z.string(), functions: z.string(), standIn: z.string(), projectId: z.string() })
  .parse(JSON.parse(process.env.EXPO_PUBLIC_DEV_STACK ?? '{}'));

export const devConfiguration: Configuration = {
  apiUrl: `${stack.functions}/api`,
  firebaseApiKey: 'dev',
  firebaseProjectId: stack.projectId,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? 'dev',
  expoProjectId: process.env.EXPO_PUBLIC_EXPO_PROJECT_ID ?? 'dev',
  privacyUrl: 'https://shelfgrade.example/privacy',
  termsUrl: 'https://shelfgrade.example/terms',
  supportUrl: 'https://shelfgrade.example/support',
};

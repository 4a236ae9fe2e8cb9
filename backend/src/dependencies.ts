import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AiClient } from './adapters/ai/aiClient';
import type { AmazonClient } from './adapters/amazon/amazonClient';
import type { PushClient } from './adapters/push/pushClient';
import type { Segmenter } from './adapters/segmentation/segmenter';
import type { TaskQueue } from './adapters/taskQueue';

export interface Configuration {
  amazonApplicationId: string;
  /** Amazon needs `version=beta` on the consent page until the application is published. */
  isAmazonApplicationDraft: boolean;
  getConsentOrigin: (marketplace: Marketplace) => string;
  /** The public URL of the `handleAmazonConsent` function. */
  consentCallbackUrl: string;
  /** Prefixes of the URLs that open the app. The first is the default. */
  appUrlPrefixes: [string, ...string[]];
  /** The only origins from which product images are downloaded. */
  amazonImageOrigins: string[];
  /** Serves catalogue calls of users without a seller link. Requires Amazon's approval. */
  operatorRefreshToken?: string;
  /** The AES-256 key of stored refresh tokens. */
  tokenEncryptionKey: Buffer;
}

export interface Dependencies {
  configuration: Configuration;
  firestore: Firestore;
  auth: Auth;
  amazon: AmazonClient;
  /** Fetches an Amazon URL outside the API: a short link, an image or a report document. */
  fetchAmazonUrl: (url: URL, options: RequestInit) => Promise<Response>;
  ai: AiClient;
  push: PushClient;
  segmenter: Segmenter;
  taskQueue: TaskQueue;
  getNowMs: () => number;
}

/** The dependencies, bound to the user on whose behalf the code runs. */
export interface UserContext extends Dependencies {
  uid: string;
}

import type { ThemePreference } from '@shelfgrade/core/account';
import type { Authentication } from './authentication';
import type { BarcodeCameraService } from './barcodeCamera';
import type { Billing } from './billing';
import type { Configuration } from './configuration';
import type { ConsentBrowserService } from './consentBrowser';
import type { DocumentPickerService } from './documentPicker';
import type { LockService } from './lock';
import type { PhotosService } from './photos';
import type { PushService } from './push';
import type { VoiceService } from './voice';

/** What an entry point hands to the app: its configuration and the native capabilities. */
export interface Services {
  configuration: Configuration;
  authentication: Authentication;
  billing: Billing;
  lock: LockService;
  barcodeCamera: BarcodeCameraService;
  consentBrowser: ConsentBrowserService;
  documentPicker: DocumentPickerService;
  photos: PhotosService;
  push: PushService;
  voice: VoiceService;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Applies the app's theme to the keyboard, the navigation bar and the system's sheets. */
  setSystemUiTheme: (theme: ThemePreference) => void;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}

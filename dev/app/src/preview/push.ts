import type { PushPermission, PushService } from '@shelfgrade/frontend/src/services/push';
import { z } from 'zod';
import { stack } from '../devConfiguration';
import { getPreviewValue, setPreviewValue } from './previewState';

const POLL_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 6_000;
const BANNER_STYLE =
  'position:fixed;top:8px;left:8px;right:8px;z-index:9999;padding:12px 16px;border:0;border-radius:18px;background:#303030;color:#fff;font:14px/20px system-ui;text-align:left;white-space:pre-line';

const pushSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.unknown(),
  receivedAtMs: z.number(),
});
type Push = z.infer<typeof pushSchema>;

function getToken(): string {
  const token = getPreviewValue('pushToken') ?? `ExponentPushToken[preview-${Date.now()}]`;
  setPreviewValue('pushToken', token);
  return token;
}

async function getPermission(): Promise<PushPermission> {
  const permission = getPreviewValue('pushPermission');
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

async function listPushes(): Promise<Push[]> {
  const token = getPreviewValue('pushToken');
  if (!token) {
    return [];
  }
  const response = await fetch(
    `${stack.standIn}/control/pushes?token=${encodeURIComponent(token)}`,
  );
  return z.array(pushSchema).parse(await response.json());
}

function showBanner({ title, body }: Push, onClick: () => void): void {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows what the push stand-in accepted for this browser's token as a banner that can be clicked. */
export const previewPush: PushService = {
  getPermission,
  requestPermission: () => {
    setPreviewValue(
      'pushPermission',
      window.confirm('Allow Shelfgrade to send notifications?') ? 'granted' : 'denied',
    );
    return getPermission();
  },
  setChannels: async (channels) => setPreviewValue('pushChannels', JSON.stringify(channels)),
  getToken: async () => getToken(),
  subscribe: ({ onReceive, onTap }) => {
    let shownUntilMs = Date.now();
    const showNewPushes = (pushes: Push[]): void => {
      for (const push of pushes.filter(({ receivedAtMs }) => receivedAtMs > shownUntilMs)) {
        shownUntilMs = push.receivedAtMs;
        showBanner(push, () => onTap(push.data));
        onReceive();
      }
    };
    // A poll that fails while offline is repeated by the next one.
    const timer = setInterval(
      () => void listPushes().then(showNewPushes, () => undefined),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
  clearNotifications: async () =>
    document
      .querySelectorAll('[aria-label^="Notification: "]')
      .forEach((banner) => banner.remove()),
};

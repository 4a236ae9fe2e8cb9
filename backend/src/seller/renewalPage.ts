import type { Language } from '@shelfgrade/core/marketplaces';

const TEXTS: Record<Language, { title: string; action: string; otherDevice: string }> = {
  en: {
    title: 'Continue in the Shelfgrade app',
    action: 'Open Shelfgrade',
    otherDevice:
      'On a computer? Open Shelfgrade on your phone and go to Settings, then Seller account.',
  },
  de: {
    title: 'Weiter in der Shelfgrade-App',
    action: 'Shelfgrade öffnen',
    otherDevice:
      'Sie sind am Computer? Öffnen Sie Shelfgrade auf Ihrem Smartphone und wählen Sie in den Einstellungen „Verkäuferkonto“.',
  },
  fr: {
    title: 'Continuez dans l’application Shelfgrade',
    action: 'Ouvrir Shelfgrade',
    otherDevice:
      'Sur un ordinateur ? Ouvrez Shelfgrade sur votre téléphone, puis Réglages et Compte vendeur.',
  },
};

/**
 * Returns the page behind the login URI. It is not a redirect because sellers often open it on a
 * computer, where the app is missing. `appUrl` must have a percent-encoded query.
 */
export function renderRenewalPage(appUrl: string, language: Language): string {
  const { title, action, otherDevice } = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Shelfgrade</title>
<style>
body { font: 16px/1.5 system-ui, sans-serif; max-width: 24rem; margin: 20vh auto; padding: 0 1.5rem; text-align: center }
a { display: block; padding: 0.9rem; border-radius: 1rem; background: #2E7D32; color: white; font-weight: 700; text-decoration: none }
</style>
<h1>${title}</h1>
<a href="${appUrl.replaceAll('&', '&amp;')}">${action}</a>
<p>${otherDevice}</p>
</html>`;
}

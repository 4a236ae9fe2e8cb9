import type { TemplateParts } from './templateParts';

export const GERMAN_TEMPLATE_PARTS: TemplateParts = {
  greetings: { friendly: 'Hallo,', formal: 'Guten Tag,', brief: 'Guten Tag,' },
  thanks: 'vielen Dank für Ihre Nachricht.',
  getThanksForOrder: (orderId) => `vielen Dank für Ihre Nachricht zur Bestellung ${orderId}.`,
  acknowledgements: {
    deliveryStatus: 'Es tut uns leid, dass Sie noch auf Ihr Paket warten.',
    damagedOrDefective: 'Es tut uns leid, dass Ihr Artikel nicht in einwandfreiem Zustand ist.',
    wrongOrMissingItem: 'Es tut uns leid, dass die Lieferung nicht Ihrer Bestellung entspricht.',
    returnOrRefund: 'Schade, dass der Artikel nicht das Richtige für Sie war.',
    cancellation: 'Ihren Stornierungswunsch haben wir erhalten.',
    invoice: 'Bei Ihrer Rechnung helfen wir gern.',
    productQuestion: 'Ihre Frage beantworten wir gern.',
    safetyIncident:
      'Der Vorfall tut uns sehr leid, und wir nehmen ihn ernst. Bitte verwenden Sie das Produkt ab sofort nicht mehr und bewahren Sie es sicher und für Kinder unerreichbar auf. Falls jemand verletzt ist oder Beschwerden hat, holen Sie bitte umgehend ärztlichen Rat ein.',
    other: 'Wir helfen Ihnen gern weiter.',
  },
  resolutions: {
    shareTracking:
      'Ihr Paket ist mit [Paketdienst] unter der Sendungsnummer [Sendungsnummer] unterwegs und kommt voraussichtlich am [Lieferdatum] an. Den Stand sehen Sie in Ihrem Amazon-Konto unter „Meine Bestellungen“.',
    traceParcel:
      'Wir lassen beim Paketdienst nach Ihrer Sendung forschen und melden uns hier bis zum [Datum] mit dem Ergebnis.',
    replacement: 'Wir senden Ihnen kostenlos Ersatz. Er geht am [Versanddatum] in den Versand.',
    refund:
      'Wir erstatten Ihnen den vollen Betrag auf Ihre ursprüngliche Zahlungsart. Amazon bestätigt Ihnen die Erstattung, sobald sie bearbeitet ist.',
    partialRefund:
      'Wenn Sie den Artikel behalten möchten, erstatten wir Ihnen gern [Betrag] auf Ihre ursprüngliche Zahlungsart. Bitte sagen Sie uns kurz, ob das für Sie passt. Ihre gesetzlichen Rechte bleiben unberührt.',
    acceptReturn:
      'Sie können den Artikel gern zurückgeben. Wählen Sie ihn in Ihrem Amazon-Konto unter „Meine Bestellungen“ aus und folgen Sie den Schritten zur Rücksendung. Sobald er auf dem Weg zu uns ist, erstatten wir Ihnen den Betrag.',
    confirmCancellation:
      'Wir stornieren Ihre Bestellung. Sie wird nicht versendet, und Ihnen entstehen keine Kosten. Amazon bestätigt Ihnen die Stornierung.',
    alreadyShipped:
      'Ihre Bestellung ist bereits unterwegs, sodass wir sie nicht mehr anhalten können. Sie können die Annahme verweigern oder sie über „Meine Bestellungen“ in Ihrem Amazon-Konto zurücksenden. Danach erstatten wir Ihnen den Betrag.',
    sendInvoice:
      'Ihre Rechnung finden Sie im Anhang dieser Nachricht. Falls eine Angabe nicht stimmt, geben Sie uns bitte Bescheid.',
    answer: '[Ihre Antwort]',
    askForDetails:
      'Können Sie uns Ihr Anliegen etwas genauer beschreiben, damit wir Ihnen die passende Auskunft geben können?',
  },
  resolutionsByIntent: {
    damagedOrDefective: {
      askForDetails:
        'Können Sie uns ein Foto des Problems schicken und kurz schreiben, wann es Ihnen aufgefallen ist? So finden wir schnell die passende Lösung.',
    },
    wrongOrMissingItem: {
      replacement:
        'Wir liefern Ihnen kostenlos nach, was Sie hätten erhalten sollen. Die Sendung geht am [Versanddatum] in den Versand.',
      askForDetails:
        'Können Sie uns ein Foto der Lieferung samt Etikett auf der Verpackung schicken? So können wir den Fehler schnell klären.',
    },
    returnOrRefund: {
      askForDetails:
        'Können Sie uns sagen, um welchen Artikel es geht und ob Sie ihn bereits zurückgeschickt haben?',
    },
    invoice: {
      askForDetails:
        'Bitte nennen Sie uns den Namen und die Anschrift für die Rechnung, bei einem Unternehmen auch die USt-IdNr.',
    },
    safetyIncident: {
      askForDetails:
        'Bitte schildern Sie uns, sobald es Ihnen möglich ist, was wann passiert ist, und schicken Sie Fotos des Produkts und seiner Chargen- oder Seriennummer, damit wir den Vorfall untersuchen können.',
    },
  },
  closings: {
    friendly: 'Wenn wir noch etwas für Sie tun können, antworten Sie einfach hier.\n\nViele Grüße',
    formal:
      'Bei weiteren Fragen antworten Sie gern auf diese Nachricht.\n\nMit freundlichen Grüßen',
    brief: 'Freundliche Grüße',
  },
};

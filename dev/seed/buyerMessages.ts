import type { Language } from '@shelfgrade/core/marketplaces';
import type { ReplyRequest } from '@shelfgrade/core/replies';

/** `texts[language]` is what the buyer wrote; the stand-in answers translation requests with the others. */
export const SAMPLE_BUYER_MESSAGES: (Omit<ReplyRequest, 'message'> & {
  language: Language;
  texts: Record<Language, string>;
})[] = [
  {
    source: 'message',
    language: 'fr',
    intent: 'deliveryStatus',
    resolution: 'shareTracking',
    tone: 'friendly',
    texts: {
      fr: 'Bonjour, je n’ai toujours pas reçu ma commande 403-5581204-7719032. Le suivi ne bouge plus. Où est mon colis ?',
      en: 'Hello, I still have not received my order 403-5581204-7719032. The tracking has stopped moving. Where is my parcel?',
      de: 'Guten Tag, ich habe meine Bestellung 403-5581204-7719032 noch immer nicht erhalten. Die Sendungsverfolgung steht still. Wo ist mein Paket?',
    },
  },
  {
    source: 'message',
    language: 'en',
    intent: 'safetyIncident',
    resolution: 'refund',
    tone: 'formal',
    texts: {
      en: 'The plug of the desk lamp got too hot to touch and there was a burning smell. I have unplugged it.',
      de: 'Der Stecker der Schreibtischlampe wurde zu heiß zum Anfassen, und es roch verbrannt. Ich habe ihn gezogen.',
      fr: 'La prise de la lampe de bureau est devenue brûlante et il y avait une odeur de brûlé. Je l’ai débranchée.',
    },
  },
  {
    source: 'review',
    language: 'en',
    intent: 'damagedOrDefective',
    resolution: 'replacement',
    tone: 'friendly',
    texts: {
      en: 'Keeps drinks cold all day, but the lid leaks in my bag.',
      de: 'Hält Getränke den ganzen Tag kalt, aber der Deckel läuft in meiner Tasche aus.',
      fr: 'Garde les boissons fraîches toute la journée, mais le bouchon fuit dans mon sac.',
    },
  },
  {
    source: 'message',
    language: 'de',
    intent: 'damagedOrDefective',
    resolution: 'replacement',
    tone: 'formal',
    texts: {
      de: 'Hallo, die Flasche aus Bestellung 302-4471936-2218745 kam heute mit einer Delle an und der Deckel ist undicht. Was nun?',
      en: 'Hello, the bottle from order 302-4471936-2218745 arrived today with a dent and the lid leaks. What now?',
      fr: 'Bonjour, la gourde de la commande 302-4471936-2218745 est arrivée cabossée aujourd’hui et le bouchon fuit. Que faire ?',
    },
  },
];

import { foldText } from '../text';

/** Function words, and the words of which a very short buyer message may consist. */
const COMMON_WORDS = {
  en: 'the a an i it is was are my me you your and to of in on for not no this that with have has had but please hi hello dear thanks thank where when what how can could would will do does did don didn hasn haven doesn t still yet from after got be been at so very all order item parcel arrived received broken wrong missing refund return cancel invoice receipt damaged delivery need want send fire caught',
  de: 'der die das den dem des ein eine einen einem ich es ist war sind mein meine meinen mir mich sie ihr ihre und zu von in im an am auf für nicht kein keine mit habe hat wurde aber bitte hallo guten tag danke wo wann was wie kann können noch leider nach sehr so schon sich beim nur auch bestellung artikel paket ware angekommen erhalten kaputt defekt falsch falsche fehlt zurück stornieren storno rechnung beschädigt lieferung möchte rückgabe widerruf gerät akku bestellt geliefert geld gut alles gerne wieder vielen dank',
  fr: 'le la les l un une des du de d je j il elle est sont a ai mon ma mes me m vous votre et en au pour ne n pas ce c cette qu que qui avec mais bonjour bonsoir merci ou quand comment pouvez toujours depuis après très s sur dans plus on son svp commande article colis produit arrivé reçu cassé manque remboursement retour annuler annulation facture abîmé livraison souhaite voudrais cordialement moi nous svp ça va par tout rien fait déjà encore jours semaines feu défectueux',
  it: 'il lo la gli le un una di del della io è sono ho ha mio mia mi e in per non che con ma si buongiorno salve ciao grazie dove quando come posso ancora molto questo ordine pacco prodotto arrivato ricevuto rotto rimborso reso annullare fattura vorrei',
  es: 'el la los las lo un una de del yo es está he ha mi me y en para por no que con pero se hola buenos días gracias dónde cuándo cómo puedo todavía muy este pedido paquete producto llegado llegó recibido roto reembolso devolver cancelar factura quiero favor',
  nl: 'de het een ik is was zijn heb heeft mijn mij u uw en van in op voor niet geen dat met maar hallo beste bedankt waar wanneer hoe kan nog graag deze bestelling pakket ontvangen kapot terug annuleren factuur wil',
  sv: 'den det en ett jag är var har min mitt mig ni och av i på för inte att som med men hej tack när hur kan fortfarande mycket beställning paketet varan fått trasig återbetalning faktura vill',
  pl: 'ja jest są mam mój moja moje mi i w na z do dla nie że się ale to czy dzień dobry witam dziękuję proszę gdzie kiedy jak mogę jeszcze bardzo zamówienie paczka przesyłka uszkodzony zwrot anulować fakturę chcę',
};
type GuessableLanguage = keyof typeof COMMON_WORDS;

const WORD_SETS = new Map(
  Object.entries(COMMON_WORDS).map(([language, words]) => [
    language,
    new Set(foldText(words).split(' ')),
  ]),
);

/** Returns the candidate with the most common words in `text`; the earlier one on a tie. */
export function guessLanguage<Candidate extends GuessableLanguage>(
  text: string,
  candidates: readonly [Candidate, ...Candidate[]],
): Candidate {
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  return candidates
    .map((language) => ({
      language,
      count: words.filter((word) => WORD_SETS.get(language)?.has(word)).length,
    }))
    .reduce((best, candidate) => (candidate.count > best.count ? candidate : best)).language;
}

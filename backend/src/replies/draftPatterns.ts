import { definePhraseMatchers } from '@shelfgrade/core/phrases';

export const COMMITMENTS = [
  'refund',
  'fullRefund',
  'replacement',
  'cancellation',
  'goodwill',
] as const;
export type Commitment = (typeof COMMITMENTS)[number];
export type DraftPhrase = Commitment | 'date' | 'amount' | 'refusal' | 'stopUse';

export const getDraftMatcher = definePhraseMatchers<DraftPhrase>({
  en: {
    refund: ['refund*|reimburs*|money back|credit (you|your)'],
    fullRefund: [
      'full refund|refund* ~3 (in full|fully|(full|whole|entire) (amount|price))|fully refund*',
    ],
    replacement: [
      '(send|sending|sent|ship|shipping|dispatch*|offer|arrang*|provide|receive|get) ~4 (replacement|new (one|item|unit)|another (one|item|unit))|replacement ~3 (sent|way|dispatched|shipped)|(we|i) ~3 (replace|exchange|resend|repair)',
    ],
    cancellation: [
      '(we|i) ((will|have|now) ){1,2}(cancel|cancelled)|order (has been|will be|is) cancelled',
    ],
    goodwill: [
      'compensat*|goodwill|discount|store credit|a (free |small )?gift|no need to (return|send)|not (need|have) to (return|send)',
    ],
    date: [
      '(mon|tues|wednes|thurs|fri|satur|sun)day|today|tonight|tomorrow|(next|this|end of the) (week|month)|(within|in|take|takes) ~4 (hours|days|weeks)',
      '\\d+ ~2 (january|february|march|april|may|june|july|august|september|october|november|december)',
    ],
    amount: ['currency \\d+|\\d+ (currency|percent|pounds)'],
    refusal: [
      '(warranty|guarantee|return (window|period)) ~3 (expired|ended|closed|passed|void|not (apply|cover*))|(not|no longer) (eligible|covered)|(out of|outside) ~2 (warranty|return (window|period))|too late to return|(not|unable to) ~2 (accept|take) ~2 (return|back)',
    ],
    stopUse: [
      '(stop|not|discontinue|cease|no longer|refrain from|avoid) ~1 (use|using|wear*|tak*|apply*|giv*|consum*)',
    ],
  },
  de: {
    refund: ['*erstatt*|geld zurück|gutschrift|gutschreiben|rückzahlung|zurück(zahlen|überweisen)'],
    fullRefund: [
      '(volle|vollständige|komplette|gesamte)n? (*erstattung|betrag|kaufpreis)|(vollständig|komplett) *erstatt*',
    ],
    replacement: [
      'ersatz|ersatz(lieferung|gerät|artikel|produkt|sendung)|(senden|schicken|liefern) ~4 neue[ns]?|wir ~1 (ersetzen|tauschen|reparieren)|(ersetzen|tauschen|reparieren) wir',
    ],
    cancellation: ['wir stornieren|stornieren wir|(haben|wurde|wird|ist) ~3 storniert'],
    goodwill: [
      'entschädig*|kulanz*|preisnachlass|wiedergutmachung|kleines geschenk|(müssen|brauchen) ~4 nicht zurück*',
    ],
    date: [
      'montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag|heute|(?<!guten )morgen|übermorgen|(nächste|diese|kommende)[nr]? woche|(innerhalb|in|binnen) ~4 (stunden|*tagen?|wochen)',
      'januar|februar|märz|april|mai|juni|juli|august|september|oktober|november|dezember',
    ],
    amount: ['currency \\d+|\\d+ (currency|percent)'],
    refusal: [
      '(garantie|gewährleistung*|rückgabe*|widerruf*) ~4 (abgelaufen|erloschen|erlischt|verstrichen|vorbei|greift nicht|gilt nicht)|nicht ~3 (garantie|gewährleistung)|kein (garantiefall|reklamationsgrund)|nicht (mehr )?zurücknehmen',
    ],
    stopUse: [
      '(verwenden|benutzen|nutzen|tragen|nehmen|wenden) sie ~7 (nicht|keinesfalls)|nicht (mehr |weiter )?(zu )?(verwenden|benutzen|nutzen|tragen|einzunehmen|anzuwenden)|(nutzung|verwendung|gebrauch|anwendung) ~4 (ein|einzustellen|beenden)',
    ],
  },
  fr: {
    refund: ['rembours*|recrédit*'],
    fullRefund: ['rembours* ~2 (intégral*|total*|complet)|intégralement rembours*'],
    replacement: [
      '(article|produit|appareil|exemplaire) de remplacement|(un|au) (remplacement|échange)|nous ~2 (remplaç*|échang*|répar*)|(envoy*|enverr*|expédi*) ~2 (nouveau|nouvel|nouvelle)',
    ],
    cancellation: ['nous (annulons|avons annulé|allons annuler)|commande (a été|sera|est) annulée'],
    goodwill: [
      'dédommag*|indemnis*|geste commercial|un avoir|petit cadeau|(inutile|pas besoin) de ~2 (renvoyer|retourner)',
    ],
    date: [
      'lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|aujourd hui|demain|semaine prochaine|cette semaine|(sous|dans|d ici) ~4 (heures|jours|semaines)',
      'janvier|février|mars|avril|mai|juin|juillet|août|septembre|octobre|novembre|décembre',
    ],
    amount: ['currency \\d+|\\d+ (currency|percent)'],
    refusal: [
      '(garantie|délai de (retour|rétractation)) ~3 (expirée?|dépassée?|écoulée?|(applique|couvre) (pas|plus))|hors garantie|(pas|plus) (couverte?|éligible|sous garantie)|(pouvons|pourrons) ~2 (reprendre|accepter ~1 retour)',
    ],
    stopUse: [
      '(cess*|arrêt*|ne plus|ne pas) ~5 (utilis*|porter|prendre|appliquer|servir|consommer)|utilisez plus',
    ],
  },
});

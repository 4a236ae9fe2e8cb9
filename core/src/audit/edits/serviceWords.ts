import { createStemTest } from '../../text';

/** The vocabulary of sales talk and customer service, which says nothing about the product. */
export const isServiceWord = createStemTest({
  en: `
    customer service support team contact email message mail call visit website question issue problem reason please free feel hesitate help reply
    satisfied satisfaction unsatisfied happy unhappy delighted love like enjoy confident know believe trust promise guarantee warranty backed covered come
    offer provide give get receive send return refund replace replacement exchange policy money back full risk worry hassle buy purchase order shop click
    button cart basket now today day month hour simply completely fully totally reach product item best price deal thank review feedback stand behind
    try test trial`,
  de: `
    kunde kundenservice service support team kontakt kontaktieren mail nachricht anrufen besuchen webseite frage problem grund bitte gerne zögern helfen
    zufrieden zufriedenheit unzufrieden begeistert überzeugt vertrauen versprechen garantie garantieren bieten geben erhalten bekommen senden schicken
    zurück rückgabe erstatten ersetzen umtauschen geld kaufpreis voll risiko kauf kaufen bestellen klicken jetzt heute sofort tage monate einfach
    innerhalb testen unverbindlich produkt artikel preis angebot danke bewertung freuen sollten solltest falls irgendeinem erhalt stunden jederzeit lösung`,
  fr: `
    client service équipe contacter contactez mail message appeler visitez site question problème raison veuillez hésitez aider satisfait satisfaction
    insatisfait convaincu confiance promesse garantie garantissons offrons proposons donner recevoir envoyer retour rembourser remboursement remplacer
    échanger argent risque achat acheter commander cliquez bouton maintenant jours mois simplement entièrement poser produit article prix offre merci avis si`,
});

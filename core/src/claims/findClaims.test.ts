import { describe, expect, it } from 'vitest';
import { findClaims } from '.';

const MARKETPLACES = { en: 'UK', de: 'DE', fr: 'FR' };

function findInLanguage(language, text, options) {
  return findClaims(text, { language, marketplace: MARKETPLACES[language], ...options });
}

describe('findClaims', () => {
  it.each([
    ['en', 'Our #1 Best-Seller this year', 'promotionalClaim', '#1 Best-Seller'],
    ['en', 'With 𝗙𝗥𝗘𝗘 𝗦𝗛𝗜𝗣𝗣𝗜𝗡𝗚 too', 'promotionalClaim', '𝗙𝗥𝗘𝗘 𝗦𝗛𝗜𝗣𝗣𝗜𝗡𝗚'],
    ['en', 'Try our 30-day money-back guarantee', 'refundGuarantee', '30-day money-back guarantee'],
    ['en', 'Has a two year limited warranty', 'warrantyMention', 'two year limited warranty'],
    ['en', 'A cushion that relieves lower back pain', 'medicalClaim', 'relieves lower back pain'],
    ['en', 'This supplement treats anxiety', 'diseaseClaim', 'treats anxiety'],
    ['en', 'Boosts your immune system', 'healthClaim', 'Boosts your immune system'],
    ['en', 'Kills 99.9% of household germs', 'biocideClaim', 'Kills 99.9% of household germs'],
    ['en', 'An anti-bacterial coating', 'biocideClaim', 'anti-bacterial'],
    ['en', 'Kinder to the planet', 'greenClaimUk', 'Kinder to the planet'],
    ['en', 'Closes with Velcro', 'genericTrademark', 'Velcro'],
    ['en', 'Lego-style bricks', 'brandComparison', 'Lego-style'],
    ['de', 'Jetzt mit kostenlosem Versand', 'promotionalClaim', 'kostenlosem Versand'],
    ['de', 'Mit Geld-zurueck-Garantie', 'refundGuarantee', 'Geld-zurueck-Garantie'],
    ['de', 'Inklusive 5 Jahren Herstellergarantie', 'warrantyTerms', '5 Jahren Herstellergarantie'],
    ['de', 'Das Kissen heilt Arthrose', 'medicalClaim', 'heilt Arthrose'],
    [
      'de',
      'Hilft, Rückenschmerzen spürbar zu lindern',
      'medicalClaim',
      'Rückenschmerzen spürbar zu lindern',
    ],
    ['de', 'Mit entzündungshemmender Arnika', 'medicalClaim', 'entzündungshemmender'],
    ['de', 'Ein bekömmlicher Kaffee', 'healthClaim', 'bekömmlicher'],
    ['de', 'Als Handdesinfektionsmittel', 'biocideClaim', 'Handdesinfektionsmittel'],
    ['de', 'In umweltfreundlicher Schachtel', 'greenClaimEu', 'umweltfreundlicher'],
    ['de', 'CO₂-neutral gefertigt', 'carbonNeutralClaim', 'CO₂-neutral'],
    ['de', 'Montage per Inbusschlüssel', 'protectedTrademark', 'Inbusschlüssel'],
    ['de', 'CE-geprüftes Netzteil', 'ceAdvertising', 'CE-geprüftes'],
    ['de', 'FCKW-freier Schaum', 'selfEvidentClaim', 'FCKW-freier'],
    ['de', 'Versicherter Versand', 'selfEvidentClaim', 'Versicherter Versand'],
    ['de', 'Der Testsieger', 'testWinner', 'Testsieger'],
    ['de', 'Hülle aus PU-Leder', 'leatherName', 'PU-Leder'],
    ['de', 'Socken aus Bambus', 'bambooTextile', 'Bambus'],
    ['de', '95 % Baumwolle, 5 % Spandex', 'fibreName', 'Spandex'],
    ['fr', 'Livraison gratuite en France', 'promotionalClaim', 'Livraison gratuite'],
    ['fr', 'SATISFAIT OU REMBOURSE', 'refundGuarantee', 'SATISFAIT OU REMBOURSE'],
    ['fr', 'Soulage vite les douleurs', 'medicalClaim', 'Soulage vite les douleurs'],
    ['fr', 'Un thé brûle-graisse', 'healthClaim', 'brûle-graisse'],
    ['fr', 'Rideau anti-moisissure', 'biocideClaim', 'anti-moisissure'],
    [
      'fr',
      'Respectueuse de l’environnement',
      'greenClaimFrance',
      'Respectueuse de l’environnement',
    ],
    ['fr', 'Remplace le Sopalin', 'genericTrademark', 'Sopalin'],
  ])('in %s, reports "%s" as %s', (language, text, ruleId, quote) => {
    const claims = findInLanguage(language, text);

    expect(
      claims.map((claim) => [claim.ruleId, text.slice(claim.startIndex, claim.endIndex)]),
    ).toEqual([[ruleId, quote]]);
  });

  it.each([
    ['en', 'A secure manicure set, sold wholesale in New York'],
    ['en', 'Dog treats with cured ham and green tea, BPA-free'],
    ['en', 'Natural oak with a water-repellent finish'],
    ['en', 'A trap for Tinea pellionella'],
    ['en', 'The fly rod prevents tangles'],
    ['de', 'Fliegen Sie die Drohne gegen den Wind'],
    ['en', 'This monitor is not designed to prevent infestations'],
    ['en', 'Use biocides safely'],
    ['de', 'Biozidprodukte vorsichtig verwenden'],
    ['fr', 'Utilisez les produits biocides avec précaution'],
    ['en', 'For dry, eczema-prone skin'],
    ['en', 'Not intended to diagnose, treat or cure any disease'],
    ['en', 'Grown without the use of pesticides'],
    ['en', 'The mesh protects against mosquitoes'],
    ['en', 'Knitting needles, size #1'],
    ['en', 'A gift for your best friend'],
    ['en', 'Replacement lid compatible with Thermos'],
    ['de', 'Besteck für Heilbutt, Compliance-geprüft'],
    ['de', 'Schneidebrett aus Bambus und Acrylfarbe'],
    ['de', 'Bio-Kaffee aus ökologischem Anbau'],
    ['de', 'Kunstleder, kompatibel mit iPhone'],
    ['de', 'Testsieger (Stiftung Warentest 05/2026)'],
    ['de', 'Pflegt die Haut nachhaltig'],
    ['de', 'Insektizidfreie Klebefalle mit Thermostat'],
    ['de', 'Trainieren Sie in Ihrem Tempo'],
    ['fr', 'Panier à linge sale, solide et durable'],
    ['fr', 'Pour peaux à tendance à l’eczéma'],
    ['fr', 'Piège sans insecticide'],
    ['fr', 'Le joint garantit une bonne étanchéité'],
  ])('in %s, reports nothing for "%s"', (language, text) => {
    expect(findInLanguage(language, text)).toEqual([]);
  });

  it.each([
    ['UK', 'greenClaimUk', 'medium'],
    ['IE', 'greenClaimEu', 'high'],
    ['FR', 'greenClaimFrance', 'high'],
  ])('rates "biodegradable" on %s by %s as %s', (marketplace, ruleId, severity) => {
    expect(findInLanguage('en', 'Biodegradable bags', { marketplace })).toMatchObject([
      { claimType: 'environmental', ruleId, severity },
    ]);
  });

  it('reports a cease-and-desist case on amazon.de only', () => {
    expect(findInLanguage('en', 'CE certified plug', { marketplace: 'DE' })).toMatchObject([
      { claimType: 'legalRisk' },
    ]);
    expect(findInLanguage('en', 'CE certified plug')).toEqual([]);
  });

  it("does not report the seller's own brand", () => {
    expect(findInLanguage('de', 'tesa Klebefilm', { brand: 'Tesa' })).toEqual([]);
  });

  it('reports "non-toxic" only for a biocide', () => {
    expect(
      findInLanguage('en', 'Non-toxic formula', { productText: 'Ant Killer Gel' }),
    ).toMatchObject([{ ruleId: 'biocideSafetyWording' }]);
    expect(findInLanguage('en', 'Non-toxic formula', { productText: 'Finger Paint' })).toEqual([]);
  });

  it('gives safer wording for a trademark', () => {
    expect(findInLanguage('de', 'Mit Frisbee')).toMatchObject([{ replacement: 'Wurfscheibe' }]);
  });
});

export const claimRules = {
  promotionalClaim: {
    label: 'Promotional wording',
    headline: '“{{quote}}” is not allowed',
    reason: 'Amazon bans rankings, offers, delivery promises and calls to buy in listing text.',
    fix: 'Remove it, and state a fact about the product instead.',
  },
  refundGuarantee: {
    label: 'Refund guarantee',
    headline: '“{{quote}}” is not allowed',
    reason: 'Amazon bans refund and satisfaction promises. Its own returns policy applies.',
    fix: 'Remove it, and say what makes the product last.',
  },
  warrantyTerms: {
    label: 'Guarantee without terms',
    headline: '“{{quote}}” needs its terms',
    reason:
      'In Germany, advertising a guarantee without its terms invites a cease-and-desist letter.',
    fix: 'State the guarantor, length, scope and how to claim, and that statutory rights are unaffected. Or remove it.',
  },
  warrantyMention: {
    label: 'Warranty in the text',
    headline: '“{{quote}}” is a binding promise',
    reason:
      'Buyers can hold you to an advertised warranty, and Amazon may remove guarantee wording.',
    fix: 'Move it, with its terms, to the warranty field in Seller Central.',
  },
  diseaseClaim: {
    label: 'Disease claim on food',
    headline: 'A food or supplement is said to treat a condition',
    reason: 'No food or supplement may claim to prevent, treat or cure a disease.',
    fix: 'Unless it is an authorised medicine, use a claim from the EU or GB register word for word.',
  },
  medicalClaim: {
    label: 'Medical claim',
    headline: 'Medical wording needs an authorisation',
    reason: 'Only a medicine or medical device may claim to treat or relieve a condition.',
    fix: 'Keep it if your authorisation covers it. Otherwise say how it feels or is used, and name no condition.',
  },
  healthClaim: {
    label: 'Health claim',
    headline: '“{{quote}}” is a health claim',
    reason:
      'Food may carry only the claims in the EU or GB register, and never an amount of weight loss. Other products need proof.',
    fix: 'Use the registered wording, such as “vitamin C contributes to the normal function of the immune system”, or remove it.',
  },
  biocideClaim: {
    label: 'Biocide claim',
    headline: 'Wording against germs or pests needs an authorisation',
    reason:
      'It makes the product a biocide or treated article, and Amazon may ask for the documents.',
    fix: 'Keep it if the product is authorised or registered. Otherwise describe it, such as “easy to clean”.',
  },
  biocideSafetyWording: {
    label: 'Biocide called harmless',
    headline: '“{{quote}}” is banned for biocides',
    reason: 'Advertising for a biocide may not call it natural, non-toxic, harmless or the like.',
    fix: 'If the product is a biocide, name the active substance instead, and add the required safety notice.',
  },
  greenClaimEu: {
    label: 'General green claim',
    headline: '“{{quote}}” is a general green claim',
    reason:
      'The EU bans it unless you specify it in the same place or hold a label such as the EU Ecolabel.',
    fix: 'State the fact that you can prove, such as “box made of 80% recycled card”.',
  },
  greenClaimFrance: {
    label: 'Green claim banned in France',
    headline: '“{{quote}}” is banned in France',
    reason:
      'French law bans “biodégradable”, “respectueux de l’environnement” and their equivalents on products and packaging.',
    fix: 'State the fact that you can prove, such as “box made of 80% recycled card”.',
  },
  greenClaimUk: {
    label: 'Green claim needs evidence',
    headline: '“{{quote}}” needs evidence',
    reason:
      'In the UK, a green claim must hold for the product’s whole life cycle. Fines reach 10% of turnover.',
    fix: 'State the fact that you can prove, such as “box made of 80% recycled card”.',
  },
  carbonNeutralClaim: {
    label: 'Carbon-neutral claim',
    headline: '“{{quote}}” is banned in the EU',
    reason: 'A product may not be called climate-neutral on the strength of offsets.',
    fix: 'Remove it, or state a measured reduction in its own emissions.',
  },
  protectedTrademark: {
    label: 'Protected trademark',
    headline: '“{{quote}}” is a trademark',
    reason: 'It sounds like an everyday word, but its owner can send a cease-and-desist letter.',
    fix: 'Unless you sell that brand, write “{{replacement}}”.',
  },
  genericTrademark: {
    label: 'Trademark as an everyday word',
    headline: '“{{quote}}” is a brand name',
    reason: 'If its owner complains, Amazon can remove the offer.',
    fix: 'Unless it is the genuine brand, write “{{replacement}}”.',
  },
  brandComparison: {
    label: 'Comparison with a brand',
    headline: '“{{quote}}” trades on another brand',
    reason: 'Amazon allows “compatible with”, but no claim to be like or better than a brand.',
    fix: 'Remove it. If it is true, write “compatible with” after your own brand and product.',
  },
  ceAdvertising: {
    label: 'CE advertised as a test',
    headline: '“{{quote}}” misleads',
    reason:
      'CE is the maker’s own declaration, not a test. German courts have banned advertising it as one.',
    fix: 'Remove it.',
  },
  selfEvidentClaim: {
    label: 'Legal duty as a benefit',
    headline: '“{{quote}}” is already required by law',
    reason: 'In Germany, advertising a legal duty as a benefit invites a cease-and-desist letter.',
    fix: 'Remove it.',
  },
  testWinner: {
    label: 'Test result without a source',
    headline: '“{{quote}}” needs its source',
    reason: 'German law requires that shoppers can look the test up.',
    fix: 'Add the publication, issue and date, such as “Stiftung Warentest 05/2026”.',
  },
  leatherName: {
    label: 'Misleading leather name',
    headline: '“{{quote}}” is not leather',
    reason: 'In Germany, such names draw cease-and-desist letters, as only animal hide is leather.',
    fix: 'Write “{{replacement}}”.',
  },
  bambooTextile: {
    label: 'Bamboo as a fibre',
    headline: '“{{quote}}” is not a permitted fibre name',
    reason: 'Fabric made from bamboo pulp is almost always viscose, and must be called that.',
    fix: 'Name the fibre on the product’s label, usually viscose.',
  },
  fibreName: {
    label: 'Wrong fibre name',
    headline: '“{{quote}}” is not a permitted fibre name',
    reason: 'A textile’s composition may use only the EU’s official fibre names.',
    fix: 'Use the official name, such as elastane for spandex, or polyester for microfibre.',
  },
};

import type { claimRules as english } from '../../en/auditRules/claimRules';

export const claimRules: typeof english = {
  promotionalClaim: {
    label: 'Mention promotionnelle',
    headline: '« {{quote}} » n’est pas autorisé',
    reason:
      'Amazon interdit les classements, promotions, promesses de livraison et incitations à l’achat.',
    fix: 'Remplacez cette mention par un fait sur le produit.',
  },
  refundGuarantee: {
    label: 'Garantie de remboursement',
    headline: '« {{quote}} » n’est pas autorisé',
    reason:
      'Amazon interdit les promesses de remboursement ou de satisfaction. Sa politique de retour s’applique.',
    fix: 'Dites plutôt ce qui rend le produit solide.',
  },
  warrantyTerms: {
    label: 'Garantie sans conditions',
    headline: '« {{quote}} » exige ses conditions',
    reason: 'En Allemagne, annoncer une garantie sans ses conditions expose à une mise en demeure.',
    fix: 'Indiquez le garant, la durée, l’étendue, la démarche et le maintien des droits légaux, ou supprimez-la.',
  },
  warrantyMention: {
    label: 'Garantie dans le texte',
    headline: '« {{quote}} » vous engage',
    reason:
      'Les acheteurs peuvent invoquer une garantie annoncée, et Amazon peut retirer cette mention.',
    fix: 'Placez-la, avec ses conditions, dans le champ Garantie de Seller Central.',
  },
  diseaseClaim: {
    label: 'Allégation thérapeutique',
    headline: 'Un aliment ou complément prétend soigner',
    reason:
      'Aucun aliment ni complément ne peut prétendre prévenir, traiter ou guérir une maladie.',
    fix: 'Sauf médicament autorisé, reprenez mot pour mot une allégation du registre officiel.',
  },
  medicalClaim: {
    label: 'Allégation médicale',
    headline: 'Une allégation médicale exige une autorisation',
    reason: 'Seul un médicament ou un dispositif médical peut prétendre traiter ou soulager.',
    fix: 'Gardez-la si votre autorisation la couvre. Sinon, décrivez l’usage ou la sensation, sans citer d’affection.',
  },
  healthClaim: {
    label: 'Allégation de santé',
    headline: '« {{quote}} » est une allégation de santé',
    reason:
      'Un aliment ne peut porter que les allégations du registre, jamais une perte de poids chiffrée. Les autres produits exigent des preuves.',
    fix: 'Reprenez le libellé autorisé, comme « la vitamine C contribue au fonctionnement normal du système immunitaire », ou supprimez-la.',
  },
  biocideClaim: {
    label: 'Allégation biocide',
    headline: 'Une action contre germes ou nuisibles exige une autorisation',
    reason:
      'Elle fait du produit un biocide ou un article traité, et Amazon peut demander des justificatifs.',
    fix: 'Gardez-la si le produit est autorisé ou déclaré. Sinon, écrivez par exemple « facile à nettoyer ».',
  },
  biocideSafetyWording: {
    label: 'Biocide dit inoffensif',
    headline: '« {{quote}} » est interdit pour un biocide',
    reason:
      'La publicité ne peut pas dire d’un biocide qu’il est naturel, non toxique ou inoffensif.',
    fix: 'Si le produit est un biocide, citez plutôt la substance active et ajoutez la mention obligatoire.',
  },
  greenClaimEu: {
    label: 'Allégation écologique générique',
    headline: '« {{quote}} » est une allégation générique',
    reason:
      'L’UE l’interdit, sauf si vous la précisez au même endroit ou détenez un label comme l’Écolabel européen.',
    fix: 'Indiquez un fait prouvé, comme « boîte en carton recyclé à 80 % ».',
  },
  greenClaimFrance: {
    label: 'Mention interdite en France',
    headline: '« {{quote}} » est interdit en France',
    reason:
      'La loi interdit « biodégradable », « respectueux de l’environnement » et leurs équivalents sur les produits et emballages.',
    fix: 'Indiquez un fait prouvé, comme « boîte en carton recyclé à 80 % ».',
  },
  greenClaimUk: {
    label: 'Allégation écologique à prouver',
    headline: '« {{quote}} » doit être prouvé',
    reason:
      'Au Royaume-Uni, elle doit valoir pour tout le cycle de vie. Les amendes atteignent 10 % du chiffre d’affaires.',
    fix: 'Indiquez un fait prouvé, comme « boîte en carton recyclé à 80 % ».',
  },
  carbonNeutralClaim: {
    label: 'Neutralité carbone',
    headline: '« {{quote}} » est interdit dans l’UE',
    reason: 'Un produit ne peut pas être dit neutre en carbone grâce à la compensation.',
    fix: 'Supprimez cette mention, ou indiquez une baisse mesurée de ses propres émissions.',
  },
  protectedTrademark: {
    label: 'Marque protégée',
    headline: '« {{quote}} » est une marque déposée',
    reason: 'Le mot semble courant, mais son titulaire peut vous mettre en demeure.',
    fix: 'Sauf si vous vendez cette marque, écrivez « {{replacement}} ».',
  },
  genericTrademark: {
    label: 'Marque employée comme nom commun',
    headline: '« {{quote}} » est un nom de marque',
    reason: 'Si son titulaire se plaint, Amazon peut retirer l’offre.',
    fix: 'Sauf s’il s’agit de la vraie marque, écrivez « {{replacement}} ».',
  },
  brandComparison: {
    label: 'Comparaison avec une marque',
    headline: '« {{quote}} » exploite une autre marque',
    reason: 'Amazon autorise « compatible avec », mais aucune comparaison avec une marque.',
    fix: 'Supprimez-la. Si c’est exact, écrivez « compatible avec » après votre marque et votre produit.',
  },
  ceAdvertising: {
    label: 'CE présenté comme un test',
    headline: '« {{quote}} » est trompeur',
    reason:
      'Le marquage CE est une déclaration du fabricant, pas un test. La justice allemande interdit cette publicité.',
    fix: 'Supprimez cette mention.',
  },
  selfEvidentClaim: {
    label: 'Obligation légale mise en avant',
    headline: '« {{quote}} » est déjà imposé par la loi',
    reason:
      'En Allemagne, présenter une obligation légale comme un avantage expose à une mise en demeure.',
    fix: 'Supprimez cette mention.',
  },
  testWinner: {
    label: 'Résultat de test sans source',
    headline: '« {{quote}} » exige sa source',
    reason: 'Le droit allemand impose que les clients puissent consulter le test.',
    fix: 'Ajoutez la publication, le numéro et la date, comme « Stiftung Warentest 05/2026 ».',
  },
  leatherName: {
    label: 'Appellation cuir trompeuse',
    headline: '« {{quote}} » n’est pas du cuir',
    reason:
      'En Allemagne, ces appellations exposent à une mise en demeure : seule la peau animale est du cuir.',
    fix: 'Écrivez « {{replacement}} ».',
  },
  bambooTextile: {
    label: 'Bambou comme fibre',
    headline: '« {{quote}} » n’est pas un nom de fibre autorisé',
    reason:
      'Un tissu issu de pulpe de bambou est presque toujours de la viscose et doit être nommé ainsi.',
    fix: 'Citez la fibre de l’étiquette, en général la viscose.',
  },
  fibreName: {
    label: 'Nom de fibre incorrect',
    headline: '« {{quote}} » n’est pas un nom de fibre autorisé',
    reason: 'La composition d’un textile ne peut employer que les noms officiels de l’UE.',
    fix: 'Écrivez par exemple élasthanne pour spandex, ou polyester pour microfibre.',
  },
};

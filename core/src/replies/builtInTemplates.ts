import { findOrderIdBlank } from './personalData';
import { getRuleLanguage, type ReplyOptions } from './schemas';
import { GERMAN_TEMPLATE_PARTS } from './templates/de';
import { ENGLISH_TEMPLATE_PARTS } from './templates/en';
import { FRENCH_TEMPLATE_PARTS } from './templates/fr';

const TEMPLATE_PARTS = {
  en: ENGLISH_TEMPLATE_PARTS,
  de: GERMAN_TEMPLATE_PARTS,
  fr: FRENCH_TEMPLATE_PARTS,
};

/** Composes a reply without a model. It is in English where `language` has no templates. */
export function buildTemplateReply(
  { language, intent, resolution, tone }: ReplyOptions,
  maskedMessage: string,
): string {
  const parts = TEMPLATE_PARTS[getRuleLanguage(language)];
  const orderIdBlank = findOrderIdBlank(maskedMessage);
  const thanks = orderIdBlank ? parts.getThanksForOrder(orderIdBlank) : parts.thanks;
  // The acknowledgement of a safety incident holds the buyer's instructions.
  const hasAcknowledgement = tone !== 'brief' || intent === 'safetyIncident';
  return [
    parts.greetings[tone],
    hasAcknowledgement ? `${thanks} ${parts.acknowledgements[intent]}` : thanks,
    parts.resolutionsByIntent[intent]?.[resolution] ?? parts.resolutions[resolution],
    parts.closings[tone],
  ].join('\n\n');
}

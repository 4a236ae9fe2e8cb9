// Prints the rule table of docs/listing-rules.md: npx tsx dev/docs/printRuleTable.ts
import { hasMechanicalFix, RULE_IDS, RULES, type RuleId } from '@shelfgrade/core/audit';
import { CLAIM_RULE_IDS, CLAIM_RULES } from '@shelfgrade/core/claims';
import { audit } from '../../frontend/src/i18n/en/audit';

function describeSeverity(ruleId: RuleId): string {
  const claimRuleId = CLAIM_RULE_IDS.find((candidate) => candidate === ruleId);
  if (!claimRuleId) {
    return RULES[ruleId].severity;
  }
  const { severity, germanSeverity, marketplaces } = CLAIM_RULES[claimRuleId];
  const scope = marketplaces && `${marketplaces.length > 1 ? 'EU' : marketplaces.join()} only`;
  return [severity, germanSeverity && `DE ${germanSeverity}`, scope].filter(Boolean).join('; ');
}

const header = ['ID', 'Finding', 'Severity', 'Basis', 'Source', 'Mechanical fix'];
const rows = RULE_IDS.map((ruleId) => {
  const { basis, sourceId } = RULES[ruleId];
  return [
    `\`${ruleId}\``,
    audit.rules[ruleId].label,
    describeSeverity(ruleId),
    basis,
    audit.sources[sourceId],
    hasMechanicalFix(ruleId) ? 'yes' : '',
  ];
});

for (const cells of [header, header.map(() => '---'), ...rows]) {
  console.log(`| ${cells.join(' | ')} |`);
}

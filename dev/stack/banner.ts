import { SAMPLE_ASINS } from '../seed/catalog';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import type { StackUrls } from './addresses';

export function formatBanner(urls: StackUrls, isLan: boolean): string {
  return [
    '',
    'Shelfgrade is ready. Amazon, the AI endpoint and push are local stand-ins.',
    '',
    `  Preview        ${urls.app}/preview.html`,
    `  Phone          ${isLan ? `enter ${urls.app} in a development build` : 'restart with: npm run dev -- --lan'}`,
    `  Control page   ${urls.standIn}/control`,
    '',
    `  Linked seller  ${TEST_LOGINS.linkedSeller}`,
    `  New user       ${TEST_LOGINS.newUser}`,
    `  Password       ${TEST_PASSWORD}`,
    '',
    ...SAMPLE_ASINS.map(({ asin, description }) => `  ${asin}     ${description}`),
    '',
    'Logs are in output/logs. Ctrl-C stops everything.',
  ].join('\n');
}

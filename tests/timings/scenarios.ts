import { listingCheckContract } from '@shelfgrade/core/checks';
import { drawSamplePhoto } from '../../dev/seed/samplePhoto';
import { createListing } from '../benchmarks/checks.benchmark';
import { createReviews } from '../benchmarks/reviews.benchmark';
import { choosePhoto } from '../support/choosePhoto';
import { chooseReviewFile } from '../support/chooseReviewFile';
import { fillFields } from '../support/toolActions';
import { measureRestart } from './measureInPage';

const BUYER_SENTENCE = 'Die Flasche kam heute mit einer Delle an und der Deckel ist undicht. ';
const REPLY_SENTENCE = 'Wir senden Ihnen heute eine neue Flasche mit einem neuen Deckel. ';
const CLAIM_SENTENCES =
  'An eco-friendly belt with a Velcro strap. It is 90 cm long and 4 cm wide. Wash it by hand. ';

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).first();
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

function listSellerScenarios({ page, offerCount, alertCount }) {
  return [
    {
      name: 'Home from cache, from the start of the app, without an API response',
      route: '/',
      prepareRun: () =>
        page.waitForFunction(() =>
          Object.values(localStorage).some((value) => value.includes('syncedAtMs')),
        ),
      measureRun: measureRestart,
      expectedText: /^Sales, last 30 days/,
    },
    {
      name: `My offers, ${offerCount} offers, opened again`,
      route: '/',
      sendInput: () => getButton(page, /My offers/).click(),
      expectedText: /^[\d,]+ products, most to gain first$/,
    },
    {
      name: `My offers, search in ${offerCount} offers (250 ms debounce)`,
      route: '/offers',
      // Each run searches for another SKU, so that no result comes from the cache.
      sendInput: (runIndex) =>
        fillFields(page, { 'Search title, ASIN or SKU': `ZZ-0000${runIndex}` }),
      expectedText: /^1 product$/,
    },
    {
      name: `Alert list, ${alertCount} handled alerts, opened again`,
      route: '/',
      sendInput: () => getButton(page, /Handled/).click(),
      expectedText: /^Restore$/,
    },
    {
      name: `Alert list, one of ${alertCount} open alerts opened`,
      route: '/',
      sendInput: () => getButton(page, /^(Hidden from search|Offer suppressed)/).click(),
      expectedText: /^How to fix it$/,
    },
  ];
}

async function listCheckScenarios({ page, user, sizeFactor }) {
  const listing = createListing(sizeFactor);
  const { job } = await user.completeJob(listingCheckContract, { source: 'text', listing });
  const listingText = [
    `Titel: ${listing.title}`,
    'Stichpunkte:',
    ...listing.bullets.map((bullet) => `- ${bullet}`),
    `Beschreibung: ${listing.description}`,
  ].join('\n');
  const size = `${listingText.length} characters`;
  return [
    {
      name: `Listing check of an ASIN`,
      isJob: true,
      route: '/check',
      prepareRun: () =>
        fillFields(page, { 'ASIN or product link': 'https://www.amazon.de/dp/B0ABCDE123' }),
      sendInput: () => getButton(page, 'Check listing').click(),
      expectedText: /^Fix this listing$/,
      isSizeIndependent: true,
    },
    {
      name: `Listing check of ${size}`,
      isJob: true,
      route: '/checks/paste',
      prepareRun: () => fillFields(page, { 'Listing text': listingText }),
      sendInput: () => getButton(page, 'Check this text').click(),
      expectedText: /^Fix this listing$/,
    },
    {
      name: `Listing editor, opened with ${size}`,
      route: `/checks/${job.id}`,
      sendInput: () => getButton(page, 'Fix this listing').click(),
      expectedText: /^Fix all$/,
    },
    {
      name: `Listing editor, "Fix all" preview, ${size}`,
      sendInput: () => getButton(page, 'Fix all').click(),
      expectedText: /^Use these changes$/,
      cleanUp: () => page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click(),
    },
    {
      name: `Listing editor, "Fix all" applied, ${size}`,
      prepareRun: () => getButton(page, 'Fix all').click(),
      sendInput: () => getButton(page, 'Use these changes').click(),
      expectedText: /^Up from \d+/,
      cleanUp: () => getButton(page, 'Undo last change').click(),
    },
    {
      name: `Listing editor, keystroke, ${size}`,
      sendInput: () => getField(page, 'Title').press('a'),
    },
  ];
}

function listReviewScenarios({ page, sizeFactor }) {
  const reviews = createReviews(200 * sizeFactor);
  const csv = ['rating;text', ...reviews.map(({ rating, text }) => `${rating};${text}`)].join('\n');
  const file = { name: 'reviews.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  const analysisLabel = /^Analyse [\d,]+ reviews$/;
  const messageLength = 500 * sizeFactor;
  return [
    {
      name: `Review import, file of ${reviews.length} reviews`,
      route: '/reviews/import?method=file',
      sendInput: () => chooseReviewFile(page, file),
      expectedText: analysisLabel,
      cleanUp: () => getButton(page, /^Remove/).click(),
    },
    {
      name: `Review analysis of ${reviews.length} reviews`,
      isJob: true,
      route: '/reviews/import?method=file',
      prepareRun: () => chooseReviewFile(page, file),
      sendInput: () => getButton(page, analysisLabel).click(),
      expectedText: /^Lid leaks/,
    },
    {
      name: `Reply draft for ${messageLength} characters`,
      isJob: true,
      route: '/replies',
      prepareRun: () =>
        fillFields(page, { 'Buyer’s message': ''.padEnd(messageLength, BUYER_SENTENCE) }),
      sendInput: () => getButton(page, 'Draft reply').click(),
      expectedText: /^Your reply$/,
    },
    {
      name: `Reply, keystroke that breaks a rule, ${messageLength} characters`,
      prepareRun: () =>
        fillFields(page, {
          'Your reply': `${''.padEnd(messageLength, REPLY_SENTENCE)}\nWir freuen uns über 5 Ster`,
        }),
      sendInput: () => page.keyboard.insertText('ne'),
      expectedText: /^Remove “/,
    },
  ];
}

async function listToolScenarios({ page, sizeFactor, offerCount }) {
  const keywordText = Array.from({ length: 30 * sizeFactor }, (_, index) => `größe${index}`).join(
    ', ',
  );
  const claimText = ''.padEnd(2_000 * sizeFactor, CLAIM_SENTENCES);
  const sidePx = Math.round(760 * Math.sqrt(sizeFactor));
  const photo = await drawSamplePhoto({ sidePx });
  return [
    {
      name: 'Fee calculator, keystroke to profit',
      route: '/fees?marketplace=DE&price=24.99',
      prepareRun: () => fillFields(page, { 'Unit cost': '6.' }),
      sendInput: () => page.keyboard.press('5'),
      isSizeIndependent: true,
    },
    {
      name: `Keyword tool, keystroke to result, ${keywordText.length} characters (200 ms debounce)`,
      route: '/keywords',
      prepareRun: async () => {
        await fillFields(page, { Keywords: keywordText });
        await page.getByText(/^größe0 größe1 /).waitFor();
        await page.keyboard.press('ControlOrMeta+Home');
      },
      sendInput: () => page.keyboard.press('x'),
      expectedText: /^xgröße0 größe1 /,
    },
    {
      name: `Market check on ${sizeFactor} of 10 marketplaces`,
      isJob: true,
      route: '/market-check',
      prepareRun: async () => {
        await page.getByRole('radio', { name: 'From text' }).click();
        await fillFields(page, { Product: 'water bottle' });
        while ((await page.getByRole('checkbox', { checked: true }).count()) < sizeFactor) {
          await page.getByRole('checkbox', { checked: false }).first().click();
        }
      },
      sendInput: () => getButton(page, 'Check the market').click(),
      expectedText: /^Price band/,
    },
    {
      name: `Text check of ${claimText.length} characters`,
      isJob: true,
      route: '/text-check',
      prepareRun: () => fillFields(page, { 'Your text': claimText }),
      sendInput: () => getButton(page, 'Check text').click(),
      expectedText: /^\d+ risky phrases$/,
    },
    {
      name: `Image studio, ${sidePx} px photo`,
      isJob: true,
      route: '/image-studio',
      prepareRun: () => choosePhoto(page, photo),
      sendInput: () => getButton(page, 'Make main image').click(),
      expectedText: /^Passed$/,
    },
    {
      name: `Assistant turn, ${offerCount} offers, with the stand-in model's delay`,
      route: '/assistant',
      prepareRun: () => fillFields(page, { 'Ask about your numbers': 'How were sales this week?' }),
      sendInput: () => getButton(page, 'Send').click(),
      expectedText: /the week before\./,
    },
  ];
}

/**
 * Each run of a scenario opens `route`, calls `prepareRun`, times `sendInput` until `expectedText`
 * appears, and calls `cleanUp`. A scenario without a `route` continues on the previous one's screen.
 */
export async function listScenarios(options) {
  return [
    ...listSellerScenarios(options),
    ...(await listCheckScenarios(options)),
    ...listReviewScenarios(options),
    ...(await listToolScenarios(options)),
  ].filter(({ isSizeIndependent }) => options.sizeFactor === 1 || !isSizeIndependent);
}

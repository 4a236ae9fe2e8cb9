import { auditListing } from '@shelfgrade/core/audit';
import { parseListingText } from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { advanceTime, renderApp } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(), getStringAsync: jest.fn() }));

const listing = {
  marketplace: 'UK',
  title:
    'Norvik Picnic Blanket 200 x 150 cm, Waterproof, Foldable with Carry Handle, for the Beach',
  bullets: [
    'Stays dry: a coated base keeps damp grass out',
    'Compact: folds to the size of a laptop bag',
  ],
};
const check = {
  kind: 'audit',
  productKey: 'UK-B0PICNIC01',
  asin: 'B0PICNIC01',
  listing,
  context: {},
  additions: {},
  failedParts: [],
  result: auditListing(listing),
  checkedAtMs: Date.UTC(2027, 0, 7, 12),
  history: [],
};
const job = {
  id: 'job-1',
  kind: 'listingCheck',
  status: 'done',
  subject: '',
  createdAtMs: 0,
  isSeen: true,
  isReported: false,
};

function createApi(overrides) {
  return {
    createJob: jest.fn(() => job),
    getJob: () => ({ job, output: check }),
    listCheckHistory: () => ({ products: [], pendingJobs: [], nextCursor: null }),
    ...overrides,
  };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await advanceTime(10);
}

function renderFailedCheck(failure) {
  return renderApp({
    route: '/checks/job-1',
    api: createApi({
      getJob: () => ({ job: { ...job, status: 'failed', failure }, output: null }),
    }),
  });
}

it('starts one check for a link that names a product', async () => {
  const api = createApi();

  await renderApp({ route: '/check?asin=B0PICNIC01&marketplace=FR', api });

  expect(await screen.findByText('Based on 2 of 6 areas')).toBeOnTheScreen();
  expect(api.createJob.mock.calls).toMatchObject([
    [{ input: { product: { asin: 'B0PICNIC01', marketplace: 'FR' } } }],
  ]);
});

it('names the marketplace searched for an unknown ASIN', async () => {
  await renderFailedCheck({
    code: 'productNotFound',
    parameters: { asin: 'B0UNKNOWN1', domain: 'amazon.fr' },
  });

  expect(await screen.findByText(/B0UNKNOWN1 on amazon\.fr/)).toBeOnTheScreen();
});

it('offers pasting and linking without catalogue access', async () => {
  await renderFailedCheck({ code: 'sellerLinkRequired' });

  expect(
    await screen.findByRole('button', { name: 'Paste listing text instead' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link seller account' })).toBeOnTheScreen();
});

it('keeps pasted text after a refusal and a restart', async () => {
  const api = createApi({
    createJob: () => {
      throw new AppError('tooManyRunningJobs', { limit: 5 });
    },
  });
  await renderApp({ route: '/checks/paste', api });
  fireEvent.changeText(await screen.findByLabelText('Listing text'), listing.title);
  await pressButton('Check this text');
  expect(await screen.findByText(/5 tasks running/)).toBeOnTheScreen();

  screen.unmount();
  await renderApp({ route: '/checks/paste', api, keepsStorage: true });

  expect(await screen.findByLabelText('Listing text')).toHaveDisplayValue(listing.title);
});

it('names the length limit for a pasted field without a request', async () => {
  const api = createApi();
  await renderApp({ route: '/checks/paste', api });

  fireEvent.changeText(await screen.findByLabelText('Listing text'), `Mug\n${'a'.repeat(20_001)}`);
  await pressButton('Check this text');

  expect(screen.getByText('A field can have at most 20,000 characters.')).toBeOnTheScreen();
  expect(api.createJob).not.toHaveBeenCalled();
});

it('shares a report with each finding and its replacement text', async () => {
  const { shareText } = await renderApp({ route: '/checks/job-1', api: createApi() });

  await pressButton('Share report');

  expect(shareText.mock.calls[0][0].split('\n')).toEqual(
    expect.arrayContaining([
      'https://www.amazon.co.uk/dp/B0PICNIC01',
      expect.stringMatching(/^• Title is 14 characters too long \(Amazon rule/),
      expect.stringMatching(/^ {2}Title → Norvik Picnic Blanket 200 x 150 cm/),
      'IMAGES · Not assessed',
      'Checked with Shelfgrade on 7 January 2027.',
    ]),
  );
});

it('copies a draft as text that the paste screen reads back', async () => {
  await renderApp({ route: '/checks/job-1?next=editor', api: createApi() });

  await pressButton('Copy all');

  expect({ ...parseListingText(setStringAsync.mock.lastCall[0]), marketplace: 'UK' }).toEqual(
    listing,
  );
});

it('rescores a draft offline as the seller types', async () => {
  await renderApp({ route: '/checks/job-1', api: createApi() });
  await pressButton('Fix this listing');
  screen.unmount();
  await renderApp({ route: '/drafts/UK-B0PICNIC01', isOnline: false, keepsStorage: true });

  fireEvent.changeText(
    await screen.findByLabelText('Title'),
    'Norvik Picnic Blanket 200 x 150 cm, Waterproof and Foldable',
  );
  await advanceTime(200);

  expect(screen.getByText('59 / 75')).toBeOnTheScreen();
  expect(screen.getByText(`Up from ${check.result.score}`)).toBeOnTheScreen();
});

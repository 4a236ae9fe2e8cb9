import { RULE_IDS } from '@shelfgrade/core/audit';
import { fireEvent, screen } from '@testing-library/react-native';
import { de } from '../src/i18n/de';
import { en } from '../src/i18n/en';
import { fr } from '../src/i18n/fr';
import { renderApp } from './renderApp';

const product = { asin: 'B0ABCDE123', marketplace: 'UK' };

function createJob(kind, changes) {
  return {
    id: 'job1',
    kind,
    status: 'done',
    subject: '',
    createdAtMs: 0,
    isSeen: true,
    isReported: false,
    ...changes,
  };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('sends the distinct terms for the product of the route', async () => {
  const createJobHandler = jest.fn(() => createJob('indexCheck', { status: 'queued' }));
  await renderApp({
    route: '/index-check?asin=B0ABCDE123&marketplace=UK',
    api: { createJob: createJobHandler },
  });

  fireEvent.changeText(await screen.findByLabelText('Search terms'), 'Flask, gym bottle\nflask');
  pressButton('Check terms');

  expect(await screen.findByText('Searching for each term…')).toBeOnTheScreen();
  expect(createJobHandler.mock.calls[0][0].input).toEqual({
    product,
    terms: ['flask', 'gym bottle'],
  });
});

it('starts with the term of an alert', async () => {
  await renderApp({ route: '/index-check?asin=B0ABCDE123&term=water%20bottle' });

  expect(await screen.findByDisplayValue('water bottle')).toBeOnTheScreen();
});

it('names the limit of 50 terms and creates no job', async () => {
  const createJobHandler = jest.fn();
  await renderApp({ route: '/index-check?asin=B0ABCDE123', api: { createJob: createJobHandler } });

  fireEvent.changeText(
    await screen.findByLabelText('Search terms'),
    Array.from({ length: 51 }, (_, index) => `term ${index}`).join('\n'),
  );
  pressButton('Check terms');

  expect(await screen.findByText('You can check up to 50 terms at once.')).toBeOnTheScreen();
  expect(createJobHandler).not.toHaveBeenCalled();
});

it('names the limit of the text and keeps it', async () => {
  await renderApp({ route: '/text-check' });

  fireEvent.changeText(await screen.findByLabelText('Your text'), 'a'.repeat(20_001));
  pressButton('Check text');

  expect(await screen.findByText(/The limit is 20,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your text').props.value).toHaveLength(20_001);
});

it('offers a search on Amazon for each term without catalogue access', async () => {
  const output = {
    product,
    hasCatalogAccess: false,
    hasBackendTerms: false,
    results: [{ term: 'flask', status: 'unchecked', fields: [], missingWords: [] }],
  };
  await renderApp({
    route: '/index-check/job1',
    api: { getJob: () => ({ job: createJob('indexCheck'), output }) },
  });

  expect(await screen.findByRole('button', { name: 'Search Amazon for flask' })).toBeOnTheScreen();
  expect(screen.queryByText(/Found for/)).toBeNull();
});

it('suggests pasting the text when a live listing cannot be read', async () => {
  const job = createJob('textCheck', { status: 'failed', failure: { code: 'sellerLinkRequired' } });
  await renderApp({ route: '/text-check/job1', api: { getJob: () => ({ job, output: null }) } });

  expect(await screen.findByText(/paste its text/)).toBeOnTheScreen();
});

it.each([
  ['German', de],
  ['French', fr],
])('has the parameters of each English finding in %s', (_name, translation) => {
  const getParameters = ({ audit }) =>
    RULE_IDS.map((ruleId) => [
      ruleId,
      new Set(JSON.stringify(audit.rules[ruleId]).match(/{{\w+}}/g)),
    ]);

  expect(getParameters(translation)).toEqual(getParameters(en));
});

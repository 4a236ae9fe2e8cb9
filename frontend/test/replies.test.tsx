import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

const job = {
  id: 'job1',
  kind: 'buyerReply',
  status: 'done',
  subject: '',
  createdAtMs: Date.now(),
  isSeen: true,
  isReported: false,
};
const request = {
  message: 'The lid leaks.',
  source: 'review',
  language: 'en',
  intent: 'damagedOrDefective',
  resolution: 'replacement',
  tone: 'brief',
};

function createApi() {
  return {
    createJob: jest.fn(() => job),
    getJob: () => ({
      job,
      output: { request, text: 'Sorry about [ORDER_ID].', hasSafetyReport: false },
    }),
    getReplyLibrary: () => ({ templates: [], signature: 'Mara' }),
    saveReplyTemplate: jest.fn(() => null),
  };
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

it('sends a masked message with the corrected intent and restores the order ID', async () => {
  const api = createApi();
  await renderApp({ route: '/replies', api });
  await typeText('Buyer’s message', 'Where is order 302-4471936-2218745?');
  await pressControl('button', 'Topic: Delivery');
  await pressControl('radio', 'Invoice');

  await pressControl('button', 'Draft reply');

  expect(api.createJob.mock.calls[0][0].input).toMatchObject({
    message: 'Where is order [ORDER_ID]?',
    intent: 'invoice',
    resolution: 'sendInvoice',
  });
  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue(/302-4471936-2218745/);
});

it('detects the intent afresh for a different message', async () => {
  await renderApp({ route: '/replies', api: createApi() });
  await typeText('Buyer’s message', 'Where is my parcel?');
  await pressControl('button', 'Topic: Delivery');
  await pressControl('radio', 'Invoice');

  await typeText('Buyer’s message', 'The charger caught fire.');

  expect(await screen.findByText('Safety incident: what to do next')).toBeOnTheScreen();
});

it('keeps edits after a restart', async () => {
  await renderApp({ route: '/replies/job1', api: createApi() });
  await typeText('Your reply', 'My own words');
  screen.unmount();

  await renderApp({ route: '/replies/job1', api: createApi(), keepsStorage: true });

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('My own words');
});

it('says that a draft for a review is for a buyer who has written in', async () => {
  await renderApp({ route: '/replies/job1', api: createApi() });

  expect(await screen.findByText(/for a buyer who has written to you/)).toBeOnTheScreen();
});

it('drafts again with another resolution', async () => {
  const api = createApi();
  await renderApp({ route: '/replies/job1', api });
  await pressControl('radio', 'Refund');

  await pressControl('button', 'Draft again');

  expect(api.createJob.mock.calls[0][0].input).toEqual({ ...request, resolution: 'refund' });
});

it('saves a reply as a template without the signature', async () => {
  const api = createApi();
  await renderApp({ route: '/replies/job1', api });
  await screen.findByDisplayValue(/Mara/);

  await pressControl('button', 'Save template');
  await pressControl('button', 'Save');

  expect(api.saveReplyTemplate.mock.calls[0][0].text).toBe('Sorry about [ORDER_ID].');
});

it('does not save a signature with contact details', async () => {
  await renderApp({ route: '/replies/templates', api: createApi() });

  await typeText('Signature', 'Mara, mara@example.com');

  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
});

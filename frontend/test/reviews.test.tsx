import { AppError } from '@shelfgrade/core/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

const PAGE =
  'Jane Miller\n2.0 out of 5 stars Wet bag\nReviewed in the United Kingdom on 3 March 2026\nThe lid leaks.\nHelpful\nReport';
const JOB = {
  id: 'job1',
  kind: 'reviewAnalysis',
  status: 'done',
  subject: 'Bottle',
  createdAtMs: 0,
  isSeen: true,
  isReported: false,
};
const ANALYSIS = {
  reviewCount: 40,
  averageRating: 4.1,
  starCounts: [4, 3, 3, 5, 25],
  months: [],
  variants: [],
  safetyReports: [],
  praise: [],
  hasAiContent: false,
  complaints: [
    {
      id: 'complaint-1',
      label: 'leaks',
      aspectId: 'leaks',
      reviewCount: 6,
      ratingEffect: -0.31,
      quotes: [{ text: 'The lid leaks.', startIndex: 8, endIndex: 13 }],
    },
  ],
};
const ANALYSIS_API = {
  getJob: () => ({ job: JOB, output: ANALYSIS }),
  listAnalysisReviews: ({ cursor }) =>
    cursor
      ? { reviews: [{ text: 'Fine.', highlights: [] }], nextCursor: null }
      : {
          reviews: [
            {
              title: 'Wet bag',
              text: 'The lid leaks.',
              highlights: [{ topicId: 'complaint-1', startIndex: 16, endIndex: 21 }],
            },
          ],
          nextCursor: 1,
        },
};

function pasteText(text) {
  fireEvent.changeText(screen.getByLabelText('Reviews'), text);
}

it("counts a repeated page as a duplicate and keeps no reviewer's name", async () => {
  await renderApp({ route: '/reviews/import' });

  pasteText(PAGE);
  pasteText(PAGE);

  expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse 1 review' })).toBeEnabled();
  expect(screen.getByLabelText('Reviews')).toHaveDisplayValue('');
});

it('names the limit and keeps the input past 2,000 reviews', async () => {
  await renderApp({ route: '/reviews/import' });

  pasteText('Good\n'.repeat(2_001));

  expect(screen.getByText(/One analysis takes up to 2,000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse 2,001 reviews' })).toBeDisabled();
});

it('repeats a failed start with the same IDs, so that it creates one job', async () => {
  const createJob = jest.fn().mockRejectedValue(new AppError('unexpected'));
  await renderApp({ route: '/reviews/import', api: { uploadReviews: () => null, createJob } });
  pasteText(PAGE);

  for (let attempt = 0; attempt < 2; attempt += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Analyse 1 review' }));
    await advanceTime(100);
  }

  expect(createJob.mock.calls[1]).toEqual(createJob.mock.calls[0]);
  expect(createJob).toHaveBeenCalledTimes(2);
});

it('names the size limit for a large file', async () => {
  const { documentPicker } = await renderApp({ route: '/reviews/import?method=file' });
  documentPicker.selectDocument.mockResolvedValue({ status: 'tooLarge' });

  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

it('shares an analysis as text', async () => {
  const { shareText } = await renderApp({ route: '/reviews/analyses/job1', api: ANALYSIS_API });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareText).toHaveBeenCalledWith(`Review analysis
Bottle

4.1 out of 5 stars · 40 reviews

Complaints
• Leaks · 6 reviews · −0.3 ★
  “The lid leaks.”
  → Have the seal and closure tested filled and upside down, and ask your supplier for a tighter fit.`);
});

it("highlights a topic's phrase in the text below a title", async () => {
  await renderApp({ route: '/reviews/list?jobId=job1&topicId=complaint-1', api: ANALYSIS_API });

  expect(await screen.findByText('leaks')).toHaveStyle({ fontWeight: '600' });
});

it('starts a new analysis from every page of a saved one', async () => {
  await renderApp({ route: '/reviews/analyses/job1', api: ANALYSIS_API });

  fireEvent.press(await screen.findByText('Analyse again'));

  expect(await screen.findByRole('button', { name: 'Analyse 2 reviews' })).toBeOnTheScreen();
});

it('offers pasting, a file and linking when Amazon needs a seller link', async () => {
  const job = {
    ...JOB,
    kind: 'reviewTopics',
    status: 'failed',
    failure: { code: 'sellerLinkRequired' },
  };
  await renderApp({
    route: '/reviews/topics/job1',
    api: { getJob: () => ({ job, output: null }) },
  });

  expect(await screen.findByText('Paste reviews')).toBeOnTheScreen();
  expect(screen.getByText('Import a file')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link seller account' })).toBeOnTheScreen();
});

it('asks for a source before it creates a return reducer job', async () => {
  const createJob = jest.fn();
  await renderApp({ route: '/return-reducer', api: { createJob } });

  fireEvent.press(screen.getByRole('button', { name: 'Find the causes' }));

  expect(await screen.findByText(/Enter a product, choose an analysis/)).toBeOnTheScreen();
  expect(createJob).not.toHaveBeenCalled();
});

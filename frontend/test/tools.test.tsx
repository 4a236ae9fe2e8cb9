import { AppError } from '@shelfgrade/core/errors';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

// Merchant fulfilment in a flat-rate category gives the same result on every date.
const MERCHANT_OFFER_ROUTE = '/fees?marketplace=DE&fulfilmentChannel=merchant&price=24.99';

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('fee calculator', () => {
  it('names the fault of each invalid price and shows no result', async () => {
    await renderApp({ route: '/fees', isOnline: false });
    const expectedMessages = {
      '': 'Enter a number',
      '0': 'At least 0.01',
      '-3': 'At least 0.01',
      '99999999999': 'At most 1,000,000',
      abc: /Use digits/,
      '1,234': /thousands separator/,
    };

    for (const [price, expectedMessage] of Object.entries(expectedMessages)) {
      fillFields({ 'Unit cost': '6', 'Selling price': price });

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText('Profit per unit: –')).toBeOnTheScreen();
    }
  });

  it('shows a loss as a loss, also after a restart', async () => {
    await renderApp({ route: MERCHANT_OFFER_ROUTE });
    fillFields({ 'Unit cost': '15,50', 'Your postage': '4' });
    await advanceTime(10);
    screen.unmount();

    await renderApp({ route: '/fees', keepsStorage: true, isOnline: false });

    expect(screen.getByLabelText('Loss per unit: -€2.25')).toBeOnTheScreen();
  });

  it('asks for a missing rate and does not reuse it on another marketplace', async () => {
    await renderApp({ route: MERCHANT_OFFER_ROUTE });
    pressControl('radio', 'Belgium');
    fillFields({ 'Unit cost': '6', 'Your postage': '4', 'Referral rate for this category': '10' });
    expect(screen.getByLabelText('Profit per unit: €8.15')).toBeOnTheScreen();

    pressControl('radio', 'Ireland');

    expect(screen.getByLabelText('Profit per unit: –')).toBeOnTheScreen();
  });

  it("shows a SKU's stored cost in the marketplace's currency", async () => {
    const getUnitCost = ({ currency }) => ({ EUR: 6, GBP: 5.2 })[currency];
    await renderApp({ route: `${MERCHANT_OFFER_ROUTE}&sku=MUG`, api: { getUnitCost } });
    expect(await screen.findByDisplayValue('6.00')).toBeOnTheScreen();
    fillFields({ 'Unit cost': '7' });

    pressControl('radio', 'UK');

    expect(await screen.findByDisplayValue('5.20')).toBeOnTheScreen();
  });

  it("completes an alert's SKU from the synced offer and keeps the alert's price", async () => {
    const getCalculatorOffer = () => ({
      title: 'Mug',
      price: 30,
      productType: 'DRINKING_CUP',
      packageDimensionsCm: [12, 10, 10],
      packageWeightG: 380,
    });

    await renderApp({
      route: '/fees?marketplace=DE&sku=MUG&price=21.5',
      api: { getCalculatorOffer },
    });

    expect(await screen.findByLabelText('Packaged weight')).toHaveDisplayValue('380');
    expect(screen.getByLabelText('Category: Kitchen')).toBeOnTheScreen();
    expect(screen.getByLabelText('Selling price')).toHaveDisplayValue('21.50');
  });

  it('keeps a cost that could not be saved offline', async () => {
    await renderApp({ route: `${MERCHANT_OFFER_ROUTE}&sku=MUG`, isOnline: false });
    fillFields({ 'Unit cost': '7' });

    pressControl('button', 'Save cost for this product');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit cost')).toHaveDisplayValue('7');
  });
});

it('calculates PPC from a typed profit without a unit cost', async () => {
  await renderApp({ route: '/ppc' });

  fillFields({ 'Selling price': '25', 'Profit per unit before ads': '7.5' });

  expect(screen.getByLabelText('Break-even ACOS: 30.0%')).toBeOnTheScreen();
});

it('plans no order date for stock that outlasts the calendar', async () => {
  await renderApp({ route: '/reorder?dailySales=0.01&stock=10000000' });

  expect(screen.getByText(/lasts more than 5 years/)).toBeOnTheScreen();
});

it('names the limit of an overlong keyword text', async () => {
  await renderApp({ route: '/keywords' });

  fillFields({ Keywords: 'a'.repeat(20_001) });

  expect(screen.getByText(/The limit is 20,000 characters/)).toBeOnTheScreen();
});

describe('scanner', () => {
  it('explains denied camera access, and starts the camera once it is granted', async () => {
    const barcodeCamera = {
      requestPermission: async () => false,
      hasPermission: async () => true,
      CameraPreview: () => null,
    };
    const { openSystemSettings } = await renderApp({
      route: '/scanner',
      services: { barcodeCamera },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(openSystemSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Turn the torch on' })).toBeOnTheScreen();
  });

  it("offers Amazon's search and linking for a typed code without catalogue access", async () => {
    const lookUpBarcode = jest.fn().mockRejectedValue(new AppError('sellerLinkRequired'));
    await renderApp({ route: '/scanner', api: { lookUpBarcode } });

    fillFields({ 'Type the number': '4 006381-333931' });
    pressControl('button', 'Look up');

    expect(await screen.findByRole('button', { name: /^Search on amazon/ })).toBeOnTheScreen();
    expect(screen.getByText(/Link your seller account to see matching listings/)).toBeOnTheScreen();
    expect(lookUpBarcode.mock.calls).toMatchObject([[{ code: '4006381333931' }]]);
  });
});

describe('market check', () => {
  it('sends a photo and labels a result without Amazon data as an AI estimate', async () => {
    const job = {
      id: 'job1',
      kind: 'marketCheck',
      status: 'done',
      isSeen: true,
      isReported: false,
    };
    const result = {
      status: 'assessed',
      marketplace: 'DE',
      searchTerm: 'tasse',
      demand: { level: 'low' },
      categoryId: 'kitchen',
      comparables: [],
    };
    const output = { productName: 'Mug', isAiIdentified: true, source: 'ai', results: [result] };
    const createJob = jest.fn(() => job);
    await renderApp({
      route: '/market-check',
      api: {
        uploadPhoto: () => ({ photoId: 'photo1' }),
        createJob,
        getJob: () => ({ job, output }),
      },
    });
    pressControl('button', 'Gallery');
    await advanceTime(10);

    pressControl('button', 'Check the market');

    expect(await screen.findByText(/AI estimates, not Amazon data/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Report this result' })).toBeOnTheScreen();
    expect(createJob.mock.calls).toMatchObject([[{ input: { photoId: 'photo1' } }]]);
  });

  it('keeps the text and sends nothing offline', async () => {
    const createJob = jest.fn();
    await renderApp({ route: '/market-check?text=mug', api: { createJob }, isOnline: false });

    pressControl('button', 'Check the market');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Product')).toHaveDisplayValue('mug');
    expect(createJob).not.toHaveBeenCalled();
  });
});

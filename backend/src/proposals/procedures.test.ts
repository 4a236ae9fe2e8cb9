import { beforeEach, describe, expect, it, vi } from 'vitest';
import { runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getSellerContext } from '../seller/access';
import { readOwnListing } from './liveListing';
import { getProposalCollection } from './proposalStore';

const backend = await setUpTestBackend();
const callOperation = vi.fn(backend.dependencies.amazon.callOperation);

const OFFER = { sku: 'NV-BOTTLE-750', marketplace: 'DE' };
const OLD_TITLE =
  'Norvik Edelstahl Trinkflasche 750 ml, isoliert, auslaufsicher, Waldgrün - hält 24 Stunden kalt, BPA-frei, weite Öffnung, Bestseller';
const NEW_TITLE = 'Norvik Edelstahl Trinkflasche 750 ml, isoliert, auslaufsicher, Waldgrün';

function createEntry(value, languageTag = 'de_DE') {
  return { value, language_tag: languageTag, marketplace_id: 'A1PA6795UKMFR9' };
}

async function createSeller() {
  const user = await backend.createUser({
    amazon: { ...backend.dependencies.amazon, callOperation },
  });
  const { sellerId } = await seedSeller(user, { marketplaces: ['DE'], offerCount: 1 });
  await user.api.updateSettings({ assistantWriteAllowed: true });
  return {
    ...user,
    /** Changes the listing as the seller would in Seller Central. */
    setAttributes: (attributes) =>
      backend.standIn.sellers.sellersById
        .get(sellerId)
        .patchedAttributes.set('DE NV-BOTTLE-750', attributes),
    readAttributes: async () =>
      (await readOwnListing(await getSellerContext(user.context), OFFER)).attributes,
    proposeEdit: async (edit = { title: NEW_TITLE }) => ({
      proposalId: (await user.api.createProposal({ ...OFFER, edit })).id,
    }),
  };
}

function listPatchModes() {
  return backend.standIn.requests
    .filter(({ method }) => method === 'PATCH')
    .map(({ url }) => new URL(url).searchParams.get('mode') ?? 'WRITE');
}

const seller = await createSeller();

beforeEach(async () => {
  seller.setAttributes({});
  await seller.api.updateSettings({ assistantWriteAllowed: true });
});

describe('createProposal', () => {
  it('stores the changed fields with their audit and sends nothing', async () => {
    const proposal = await seller.api.getProposal(
      await seller.proposeEdit({ title: ` ${NEW_TITLE} `, highlights: '' }),
    );

    expect([proposal.status, proposal.before, proposal.after]).toEqual([
      'proposed',
      { title: OLD_TITLE },
      { title: NEW_TITLE },
    ]);
    expect(proposal.scoreAfter).toBeGreaterThan(proposal.scoreBefore);
    expect(listPatchModes()).toEqual([]);
  });

  it.each([
    ['listingUnchanged', { edit: { title: OLD_TITLE } }],
    ['listingTitleEmpty', { edit: { title: ' ' } }],
    ['offerNotFound', { sku: 'UNKNOWN' }],
    ['offerNotFound', { marketplace: 'FR' }],
    ['too_big', { edit: { title: 'a'.repeat(5_001) } }],
  ])('fails with %s (case %#)', async (code, input) => {
    await expect(
      seller.api.createProposal({ ...OFFER, edit: { title: NEW_TITLE }, ...input }),
    ).rejects.toThrow(code);
  });

  it.each([
    ['a description that Amazon withholds', { product_description: [] }, { description: 'Neu' }],
    ["another contributor's bullet points", { bullet_point: [] }, { bullets: ['Neu'] }],
    ["a reseller's title", { item_name: [] }, { title: NEW_TITLE }],
    ["a reseller's search terms", { item_name: [], generic_keyword: [] }, { searchTerms: 'neu' }],
  ])('refuses to replace %s', async (_description, attributes, edit) => {
    seller.setAttributes(attributes);

    await expect(seller.proposeEdit(edit)).rejects.toThrow('listingFieldUnreadable');
  });
});

describe('applyProposal', () => {
  it('sends nothing without the write permission', async () => {
    const input = await seller.proposeEdit();
    await seller.api.updateSettings({ assistantWriteAllowed: false });

    await expect(seller.api.applyProposal(input)).rejects.toThrow('writeNotAllowed');
    expect(listPatchModes()).toEqual([]);
  });

  it('previews, then patches once for repeated calls', async () => {
    const input = await seller.proposeEdit();

    await seller.api.applyProposal(input);
    const { status } = await seller.api.applyProposal(input);

    expect(status).toBe('submitted');
    expect(listPatchModes()).toEqual(['VALIDATION_PREVIEW', 'WRITE']);
  });

  it('refuses a call that arrives while another is sending', async () => {
    const input = await seller.proposeEdit();
    callOperation.mockImplementationOnce(async (access, request) => {
      await expect(seller.api.applyProposal(input)).rejects.toThrow('proposalInProgress');
      return backend.dependencies.amazon.callOperation(access, request);
    });

    await seller.api.applyProposal(input);

    expect(listPatchModes()).toEqual(['VALIDATION_PREVIEW', 'WRITE']);
  });

  it('takes over the expired lease of a request that died', async () => {
    const input = await seller.proposeEdit();
    await getProposalCollection(seller.context)
      .doc(input.proposalId)
      .update({ leaseExpiresAtMs: Date.now() - 1 });

    expect((await seller.api.applyProposal(input)).status).toBe('submitted');
  });

  it('keeps the other languages of a field', async () => {
    seller.setAttributes({
      item_name: [createEntry('Norvik Bottle', 'en_GB'), createEntry(OLD_TITLE)],
    });

    await seller.api.applyProposal(await seller.proposeEdit());

    expect((await seller.readAttributes()).item_name).toEqual([
      createEntry(NEW_TITLE),
      createEntry('Norvik Bottle', 'en_GB'),
    ]);
  });

  it('refuses when the listing has changed since the proposal', async () => {
    const input = await seller.proposeEdit();
    seller.setAttributes({ bullet_point: [createEntry('In Seller Central geändert')] });

    await expect(seller.api.applyProposal(input)).rejects.toThrow('listingChangedSince');
    expect(listPatchModes()).toEqual([]);
  });

  it("returns Amazon's reason and does not patch when the preview is invalid", async () => {
    const proposal = await seller.api.applyProposal(
      await seller.proposeEdit({ title: 'a'.repeat(5_000) }),
    );

    expect(proposal).toMatchObject({
      status: 'proposed',
      rejectionMessages: ['The title is longer than the allowed maximum of 200 characters.'],
    });
    expect(listPatchModes()).toEqual(['VALIDATION_PREVIEW']);
  });

  it.each(['throttle', 'error', 'malformed'])(
    'can be repeated after the fault "%s"',
    async (mode) => {
      const input = await seller.proposeEdit();
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: 'VALIDATION_PREVIEW' });

      await expect(seller.api.applyProposal(input)).rejects.toThrow('amazonUnavailable');
      backend.standIn.faults.length = 0;

      expect((await seller.api.applyProposal(input)).status).toBe('submitted');
    },
  );

  it('does not patch again when only the response of an attempt was lost', async () => {
    const input = await seller.proposeEdit();
    seller.setAttributes({ item_name: [createEntry(NEW_TITLE)] });

    expect((await seller.api.applyProposal(input)).status).toBe('submitted');
    expect(listPatchModes()).toEqual([]);
  });

  it.each([
    ['live', 'new', NEW_TITLE],
    ['submitted', 'old', OLD_TITLE],
  ])('is %s after a sync that sees the %s title', async (status, _description, title) => {
    await seller.api.applyProposal(await seller.proposeEdit());
    seller.setAttributes({ item_name: [createEntry(title)] });

    await runSellerSync(seller);

    expect((await seller.api.listAppliedProposals({})).proposals[0].status).toBe(status);
  });
});

describe('revertProposal', () => {
  it('restores the exact old values and removes a field that was empty', async () => {
    const keywords = [createEntry('thermosflasche'), createEntry('sportflasche')];
    seller.setAttributes({ generic_keyword: keywords });
    const input = await seller.proposeEdit({
      title: NEW_TITLE,
      highlights: 'BPA-frei',
      searchTerms: 'feldflasche',
    });
    await seller.api.applyProposal(input);

    await seller.api.revertProposal(input);
    await runSellerSync(seller);

    expect(await seller.readAttributes()).toMatchObject({
      item_name: [createEntry(OLD_TITLE)],
      title_differentiation: [],
      generic_keyword: keywords,
    });
    expect((await seller.api.getProposal(input)).status).toBe('reverted');
  });

  it('does not overwrite a later edit of the field', async () => {
    const input = await seller.proposeEdit();
    await seller.api.applyProposal(input);
    seller.setAttributes({ item_name: [createEntry('In Seller Central geändert')] });

    await expect(seller.api.revertProposal(input)).rejects.toThrow('listingChangedSince');
  });
});

it("hides a seller's proposals from every other user", async () => {
  const otherSeller = await createSeller();
  const input = await seller.proposeEdit();
  await seller.api.applyProposal(input);

  await expect(otherSeller.api.getProposal(input)).rejects.toThrow('notFound');
  await expect(otherSeller.api.applyProposal(input)).rejects.toThrow('notFound');
  await expect(otherSeller.api.revertProposal(input)).rejects.toThrow('notFound');
  expect((await otherSeller.api.listAppliedProposals({})).proposals).toEqual([]);
});

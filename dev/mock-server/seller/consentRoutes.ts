import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { issueAuthorizationCode } from '../amazon/grants';
import type { StandInState } from '../state';

function renderConsentPage(sellerIds: string[]): ReturnType<typeof html> {
  const newSellerId = `A${randomUUID().slice(0, 8).toUpperCase()}`;
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Seller Central stand-in</title>
    <style>
      body {
        font: 16px/1.5 system-ui;
        max-width: 24rem;
        margin: 3rem auto;
        padding: 0 1rem;
      }
      select,
      button {
        display: block;
        width: 100%;
        margin: 0.5rem 0;
        padding: 0.8rem;
        font: inherit;
      }
    </style>
    <h1>Authorise Shelfgrade</h1>
    <p>
      This page stands in for Seller Central. Shelfgrade asks for your listings, prices, inventory
      and sales.
    </p>
    <form method="post">
      <label
        >Seller account
        <select name="sellerId">
          <option value="${newSellerId}">New seller account</option>
          ${sellerIds.map((sellerId) => html`<option>${sellerId}</option>`)}
        </select>
      </label>
      <button name="decision" value="confirm">Confirm</button>
      <button name="decision" value="refuse">Refuse</button>
    </form>`;
}

/** Seller Central's pages: `consent` for a flow that the app starts, `confirm` after the login URI. */
export function createConsentRoutes(state: StandInState): Hono {
  const paths = ['/apps/authorize/consent', '/apps/authorize/confirm/:applicationId'];
  return new Hono()
    .on('GET', paths, (context) =>
      context.html(renderConsentPage([...state.sellers.sellersById.keys()])),
    )
    .on('POST', paths, async (context) => {
      const query = context.req.query();
      if (!query.redirect_uri || !query.state || !(query.application_id ?? query.amazon_state)) {
        return context.text(
          'redirect_uri, state and either application_id or amazon_state are required',
          400,
        );
      }
      const form = await context.req.parseBody();
      const sellerId = String(form.sellerId);
      const result: Record<string, string> =
        form.decision === 'confirm'
          ? {
              selling_partner_id: sellerId,
              spapi_oauth_code: issueAuthorizationCode(state.grants, sellerId),
            }
          : { error: 'access_denied' };
      return context.redirect(
        `${query.redirect_uri}?${new URLSearchParams({ ...result, state: query.state })}`,
      );
    });
}

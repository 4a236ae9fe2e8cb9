import { getUser } from '@shelfgrade/backend/src/account/userStore';
import {
  getOwnerUid,
  LINK_COLLECTION,
  parseStoredLink,
} from '@shelfgrade/backend/src/seller/linkStore';
import { watchAlertTypeSchema, type WatchAlertType } from '@shelfgrade/core/alerts';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { html } from 'hono/html';
import { faultModeSchema, serviceNameSchema, type Fault } from '../faults';
import { hasCondition } from '../seller/conditions';
import { listStandInOffers, type StandInOffer } from '../seller/offers';
import { getStandInSeller, type StandInSeller } from '../seller/state';
import type { StandInState } from '../state';
import type { ControlCommand } from './alertRoutes';

const MAX_OFFERS_PER_MARKETPLACE = 10;
const MAX_PUSH_COUNT = 20;
const CONDITION_LABELS: Record<WatchAlertType, string> = {
  suppressed: 'Suppressed',
  outOfStock: 'Out of stock',
  buyBoxLost: 'Buy Box lost',
  rankDrop: 'Off page 1',
};

type Markup = ReturnType<typeof html>;

function renderButton(label: string, command: ControlCommand, isPressed?: boolean): Markup {
  return html`<button
    name="command"
    value="${JSON.stringify(command)}"
    aria-pressed="${String(isPressed)}"
  >
    ${label}
  </button>`;
}

function renderFaultRow({ faults }: StandInState, service: Fault['service']): Markup {
  const currentMode = faults.find((fault) => fault.service === service)?.mode;
  const buttons = [undefined, ...faultModeSchema.options].map((mode) =>
    renderButton(mode ?? 'working', { kind: 'setFault', service, mode }, mode === currentMode),
  );
  return html`<tr>
    <th>${service}</th>
    <td>${buttons}</td>
  </tr>`;
}

function renderOfferRow(uid: string, seller: StandInSeller, offer: StandInOffer): Markup {
  const { sku, marketplace } = offer;
  const buttons = watchAlertTypeSchema.options.map((type) => {
    const isActive = hasCondition(seller, type, offer);
    const condition = { type, sku, marketplace, isActive: !isActive };
    return renderButton(
      CONDITION_LABELS[type],
      { kind: 'setCondition', uid, sellerId: seller.sellerId, condition },
      isActive,
    );
  });
  return html`<tr>
    <th>${marketplace} ${sku}</th>
    <td>${buttons}</td>
  </tr>`;
}

async function renderSeller(state: StandInState, linkSnapshot: DocumentSnapshot): Promise<string> {
  const link = parseStoredLink(linkSnapshot);
  const uid = getOwnerUid(linkSnapshot.ref);
  // An account that is being deleted can still have its link.
  const user = await getUser({ ...state.getDependencies(), uid }).catch(() => undefined);
  if (!link || !user) {
    return '';
  }
  const { sellerId } = link;
  const seller = getStandInSeller(state.sellers, sellerId);
  const offers = seller.marketplaces.flatMap((marketplace) =>
    listStandInOffers(seller, marketplace).slice(0, MAX_OFFERS_PER_MARKETPLACE),
  );
  return html`<section aria-label="${user.email}">
    <h2>${user.email} (${link.status})</h2>
    <p>
      Each button also syncs the seller and runs the watchdog. “Out of stock” alerts for top sellers
      only, and “Off page 1” for tracked terms with more than 20 results.
    </p>
    <p>
      ${renderButton('Run the watchdog', { kind: 'runWatchdog', uid, sellerId })}
      ${renderButton('Expire the token', { kind: 'expireGrant', uid, sellerId })}
      ${renderButton('Revoke the token', { kind: 'revokeGrant', uid, sellerId })}
      <a href="/control/sellers/${encodeURIComponent(sellerId)}/renewal"
        >Renew from Seller Central</a
      >
    </p>
    <table>
      ${offers.map((offer) => renderOfferRow(uid, seller, offer))}
    </table>
  </section>`;
}

function renderPushes({ push }: StandInState): Markup {
  const items = push.messages
    .slice(-MAX_PUSH_COUNT)
    .reverse()
    .map(
      ({ title, body, to, receivedAtMs }) =>
        html`<p>
          <b>${title}</b><br />${body}<br /><small
            >${new Date(receivedAtMs).toISOString()} to ${to}</small
          >
        </p>`,
    );
  return html`<section>
    <h2>Received pushes</h2>
    ${renderButton('Send due notifications', { kind: 'sendNotifications' })}
    ${items.length > 0 ? items : html`<p>None yet. Turn on notifications in the app first.</p>`}
  </section>`;
}

export async function renderControlPage(state: StandInState): Promise<string> {
  const { docs } = await state.getDependencies().firestore.collectionGroup(LINK_COLLECTION).get();
  const sellers = await Promise.all(docs.map((snapshot) => renderSeller(state, snapshot)));
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Shelfgrade stand-ins</title>
    <style>
      body {
        max-width: 760px;
        margin: auto;
        padding: 16px;
        font: 14px/1.5 system-ui;
        background: #f5f5f5;
      }
      section {
        margin-bottom: 16px;
        padding: 4px 16px 16px;
        border-radius: 16px;
        background: white;
      }
      th {
        padding-right: 16px;
        text-align: left;
        font-weight: 500;
      }
      button {
        margin: 2px;
        padding: 5px 12px;
        border: 1px solid #858585;
        border-radius: 16px;
        background: white;
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        border-color: #2e7d32;
        background: #2e7d32;
        color: white;
      }
    </style>
    <h1>Shelfgrade stand-ins</h1>
    <form method="post" action="/control">
      <section>
        <h2>Services</h2>
        <table>
          ${serviceNameSchema.options.map((service) => renderFaultRow(state, service))}
        </table>
      </section>
      ${sellers} ${renderPushes(state)}
    </form>`;
}

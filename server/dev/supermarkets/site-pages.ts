import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { listBranches } from '../catalog/chains';
import type { FakeSupermarket, PricedLine } from './fake-supermarket';
import { formatDollars, getCookie, getSessionCookieName } from './http-values';
import { renderSitePage, type SitePage } from './render-site-page';
import type { Shopper } from './shoppers';
import { BASE_PATH, CART_PATH, CHECKOUT_PATH, SIGN_IN_PATH, TEST_SHOPPER_EMAIL, type Site } from './sites';

const GUEST_CART_PAGE: SitePage = {
  title: 'Your cart is empty',
  bodyHtml: `<p>Sign in to see what you have saved.</p><a class="button" href="${SIGN_IN_PATH}">Sign in</a>`,
};

function createSignInPage({ password }: Site, hasFailed: boolean): SitePage {
  const bodyHtml = `<p>Welcome back. Your cart is waiting.</p>
    ${hasFailed ? '<p class="error" role="alert">That email or password isn’t right.</p>' : ''}
    <form method="post" action="${SIGN_IN_PATH}">
      <label>Email <input name="email" type="email" autocomplete="off" required></label>
      <label>Password <input name="password" type="password" autocomplete="off" required></label>
      <button>Sign in</button>
    </form>
    <form class="note" method="post" action="${SIGN_IN_PATH}">
      <b>Test login</b><br>${TEST_SHOPPER_EMAIL}<br>${password}
      <input type="hidden" name="email" value="${TEST_SHOPPER_EMAIL}">
      <input type="hidden" name="password" value="${password}">
      <button>Use the test login</button>
    </form>`;
  return { title: 'Sign in', bodyHtml };
}

function renderLine({ name, quantity, isWeighed, totalCents, savingCents }: PricedLine): string {
  const special = savingCents > 0 ? '<small class="special">Special</small>' : '';
  return `<div class="line"><span>${escapeHtml(name)}<small>${isWeighed ? `${quantity} kg` : `× ${quantity}`}</small></span>
    <span><b>${formatDollars(totalCents)}</b>${special}</span></div>`;
}

function renderAmount(label: string, cents: number, className = ''): string {
  return `<div class="line ${className}"><span>${label}</span><span>${formatDollars(cents)}</span></div>`;
}

async function renderCart(supermarket: FakeSupermarket, shopper: Shopper): Promise<string> {
  const { chain, feeCents } = supermarket.site;
  const { lines, subtotalCents } = await supermarket.priceCart(shopper);
  const branch = listBranches(chain).find(({ id }) => id === supermarket.getCart(shopper).branchId);
  const introduction = `<p>Pick up from ${chain.name} ${branch?.name}</p>`;
  if (lines.length === 0) return `${introduction}<p class="note">Nothing here yet.</p>`;
  return [
    introduction,
    ...lines.map(renderLine),
    renderAmount('Subtotal', subtotalCents),
    feeCents === null ? '' : renderAmount('Packing fee', feeCents),
    renderAmount('Total', subtotalCents + (feeCents ?? 0), 'total'),
  ].join('');
}

/** The second form is the one that a browser keeps when the preview frames the site under another host name. */
function createCookieHeaders(cookie: string): string[] {
  return [
    `${cookie}; Path=${BASE_PATH}; SameSite=Lax`,
    `${cookie}; Path=${BASE_PATH}; SameSite=None; Secure; Partitioned`,
  ];
}

export function registerSitePages(
  server: FastifyInstance,
  supermarket: FakeSupermarket,
  previewOrigins: string[],
): void {
  const { site } = supermarket;
  const { credential } = site;
  const cookieName = getSessionCookieName(site);

  function sendPage(reply: FastifyReply, page: SitePage) {
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(renderSitePage(site, page, previewOrigins));
  }

  function renderTokenScript(request: FastifyRequest, shopper: Shopper): string {
    if (credential.source !== 'localStorage') return '';
    const token = shopper.sessions.find(session => session.cookie === getCookie(request, cookieName))?.token;
    return `<script>localStorage.setItem('${credential.name}', '${token}')</script>`;
  }

  function registerCartPage(path: string, title: string, footerHtml: string): void {
    server.get(path, async (request, reply) => {
      const shopper = supermarket.findShopper('cookie', getCookie(request, cookieName));
      if (!shopper) return sendPage(reply, GUEST_CART_PAGE);
      const bodyHtml = (await renderCart(supermarket, shopper)) + footerHtml + renderTokenScript(request, shopper);
      return sendPage(reply, { title, bodyHtml });
    });
  }

  registerCartPage(CART_PATH, 'Your cart', `<a class="button" href="${CHECKOUT_PATH}">Go to checkout</a>`);
  registerCartPage(
    CHECKOUT_PATH,
    'Review your order',
    '<p class="note">This test shop takes no orders or payment.</p>',
  );
  server.get('/', (_request, reply) => reply.redirect(CART_PATH));
  server.get(SIGN_IN_PATH, (_request, reply) => sendPage(reply, createSignInPage(site, false)));

  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, new URLSearchParams(String(body))),
  );
  server.post<{ Body: URLSearchParams }>(SIGN_IN_PATH, ({ body: form }, reply) => {
    const email = form.get('email');
    if (!email || form.get('password') !== site.password) return sendPage(reply, createSignInPage(site, true));
    const { cookie, token } = supermarket.createSession(email);
    const csrfHeaders = credential.source === 'cookie' ? createCookieHeaders(`${credential.name}=${token}`) : [];
    return reply
      .header('set-cookie', [...createCookieHeaders(`${cookieName}=${cookie}; HttpOnly`), ...csrfHeaders])
      .redirect(CART_PATH, 303);
  });
}

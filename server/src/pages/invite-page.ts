import escapeHtml from 'escape-html';
import type { ServerConfig } from '../config/server-config';
import type { InvitePreviewDto } from '../households/dto/invite.dto';
import { COPY_LINK_SCRIPT, renderPage } from './render-page';

function renderStoreLink(label: string, url: string | undefined): string {
  return url ? `<a class="button" href="${escapeHtml(url)}">${label}</a>` : '';
}

export function renderInvitePage(token: string, invite: InvitePreviewDto, config: ServerConfig): string {
  return renderPage(
    `Join ${invite.householdName}`,
    `<p>${escapeHtml(invite.ownerName ?? 'Someone')} invited you to share grocery lists and recipes on Punnet.</p>
<a class="button primary" href="punnet://invite/${escapeHtml(token)}">Open in Punnet</a>
<h2>New to Punnet?</h2>
<p>Install the app, then tap the invite again. Or copy this link and paste it on the Household tab.</p>
${renderStoreLink('Get it on the App Store', config.APP_STORE_URL)}
${renderStoreLink('Get it on Google Play', config.PLAY_STORE_URL)}
<input id="link" aria-label="Invite link" readonly value="${escapeHtml(`${config.PUBLIC_URL}/invite/${token}`)}">
<button id="copy" class="button" type="button">Copy link</button>
<script>${COPY_LINK_SCRIPT}</script>`,
  );
}

export function renderRefusedInvitePage(reason: string): string {
  return renderPage(reason, '<p>Ask the person who invited you to check their household and send a new link.</p>');
}

import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; --page: #faf7f0; --surface: #fff; --text: #18211b; --muted: #5b645c;
    --outline: #7f877e; --primary: #1f6b45; --on-primary: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111512; --surface: #1b211d; --text: #f1f3ec; --muted: #a9b2a8;
      --outline: #7c867c; --primary: #7cd2a0; --on-primary: #0b2416; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 17px/1.55 system-ui, sans-serif; }
  main, footer { max-width: 38rem; margin: auto; padding: 2rem 1.5rem; overflow-wrap: anywhere; }
  h1, h2, .brand { font-family: Georgia, serif; font-weight: 700; line-height: 1.2; }
  h1 { font-size: 2rem; margin: 0.5rem 0 1rem; }
  h2 { font-size: 1.25rem; margin: 2rem 0 0.5rem; }
  p { margin: 0.5rem 0; color: var(--muted); }
  a, .brand { color: var(--primary); }
  .brand { font-size: 1.25rem; }
  .button, input { display: block; width: 100%; margin: 0.75rem 0; padding: 0.8rem 1rem; font: inherit;
    border: 1px solid var(--outline); background: var(--surface); color: var(--text); }
  input { border-radius: 14px; }
  .button { border-radius: 99px; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  .primary { margin-top: 1.5rem; border-color: var(--primary); background: var(--primary); color: var(--on-primary); }
  footer a { display: inline-block; padding: 0.6rem 1rem 0.6rem 0; }
`;

export const COPY_LINK_SCRIPT = `
  document.getElementById('copy').addEventListener('click', async event => {
    const field = document.getElementById('link');
    field.select();
    await navigator.clipboard.writeText(field.value);
    event.target.textContent = 'Copied';
  });
`;

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "frame-ancestors 'none'",
    `style-src ${toHashSource(STYLE)}`,
    `script-src ${toHashSource(COPY_LINK_SCRIPT)}`,
  ].join('; '),
  // An invite page's URL is a secret.
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
};

/** `title` is text. `bodyHtml` is markup in which the caller has escaped every value. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Punnet</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<p class="brand">Punnet</p>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</main>
<footer><a href="/privacy">Privacy</a><a href="/terms">Terms</a><a href="/delete-account">Delete your account</a></footer>
</body>
</html>`;
}

import escapeHtml from 'escape-html';
import type { Site } from './sites';

const STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #fff; color: #1d2025; font: 16px/1.45 system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 12px; padding: 14px 20px; background: var(--color); color: #fff; }
  .logo { display: grid; place-items: center; flex: none; width: 40px; height: 40px; border-radius: var(--radius);
    background: #fff; color: var(--color); font: 800 24px var(--font); }
  header strong { display: block; font: 800 20px/1.15 var(--font); }
  header small { font-size: 13px; }
  main { max-width: 30rem; margin: auto; padding: 20px 20px 32px; }
  h1 { margin: 0 0 4px; font: 700 24px/1.2 var(--font); }
  p { margin: 0 0 14px; color: #555b63; }
  label { display: block; margin-bottom: 12px; font-size: 14px; font-weight: 600; }
  input { width: 100%; margin-top: 4px; padding: 12px 14px; border: 1px solid #7b828a;
    border-radius: min(var(--radius), 12px); font: 16px system-ui, sans-serif; }
  button, .button { display: block; width: 100%; margin-top: 16px; padding: 13px; border: 0; cursor: pointer;
    border-radius: var(--radius); background: var(--color); color: #fff; font: 700 16px system-ui, sans-serif;
    text-align: center; text-decoration: none; }
  .note { margin-top: 18px; padding: 12px 16px; border-radius: min(var(--radius), 14px); background: var(--tint);
    color: #1d2025; font-size: 14px; overflow-wrap: anywhere; }
  .note button { margin-top: 10px; border: 1px solid; background: #fff; color: var(--color); }
  .error { color: #b3261e; font-weight: 600; }
  .line { display: flex; justify-content: space-between; gap: 16px; padding: 11px 0; border-bottom: 1px solid #e4e7eb; }
  .line > :last-child { text-align: right; }
  .line small { display: block; color: #555b63; }
  .line small.special { color: var(--color); font-weight: 700; }
  .total { border: 0; font-size: 18px; font-weight: 700; }
`;

/**
 * In the browser preview the page is in a frame of another origin. This script gives that frame what a web view has:
 * script injection, `ReactNativeWebView.postMessage` and load events. dev/preview/FrameSiteBrowser.tsx is its peer.
 */
function createFrameBridge(previewOrigins: string[]): string {
  return `if (parent !== window) {
    const origins = ${JSON.stringify(previewOrigins)};
    const parentOrigin = location.ancestorOrigins?.[0];
    const targetOrigins = origins.filter(origin => !parentOrigin || origin === parentOrigin);
    const send = event => targetOrigins.forEach(origin => parent.postMessage(event, origin));
    window.ReactNativeWebView = { postMessage: data => send({ type: 'message', data }) };
    addEventListener('message', ({ source, origin, data }) => {
      if (source === parent && origins.includes(origin) && data.type === 'runScript') window.eval(data.script);
    });
    addEventListener('load', () => send({ type: 'loadEnd', url: location.href }));
    addEventListener('pagehide', () => send({ type: 'loadStart' }));
  }`;
}

export interface SitePage {
  title: string;
  /** Markup in which the caller has escaped every value. */
  bodyHtml: string;
}

export function renderSitePage({ chain, tagline, theme }: Site, page: SitePage, previewOrigins: string[]): string {
  const { color, tint, fontFamily, radius } = theme;
  return `<!doctype html>
<html lang="en" style="--color: ${color}; --tint: ${tint}; --font: ${fontFamily}; --radius: ${radius}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(page.title)} · ${chain.name}</title>
<style>${STYLE}</style>
<script>${createFrameBridge(previewOrigins)}</script>
</head>
<body>
<header>
<span class="logo" aria-hidden="true">${chain.name.charAt(0)}</span>
<span><strong>${chain.name}</strong><small>${tagline}</small></span>
</header>
<main><h1>${escapeHtml(page.title)}</h1>${page.bodyHtml}</main>
</body>
</html>`;
}

import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import escapeHtml from 'escape-html';

const STYLES = /* css */ `
:root { color-scheme: dark; background: #1c242b; color: #fbf6ea; font: 16px/1.55 system-ui, sans-serif; }
body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: break-word; }
header { color: #ffa53d; font-size: 1.125rem; font-weight: 800; }
h1 { margin: 1rem 0 0.5rem; font-size: 2rem; line-height: 1.2; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.125rem; }
p, li { margin: 0.5rem 0; color: #b4c0c8; }
ul { padding-left: 1.25rem; }
strong { color: #fbf6ea; }
a { color: #ffa53d; }
nav { display: flex; flex-wrap: wrap; gap: 0 1rem; margin-top: 2rem; border-top: 1px solid #34414b; }
nav a { padding: 0.75rem 0; }
form { display: grid; gap: 0.5rem; margin-top: 1.5rem; padding: 1rem; border-radius: 20px; background: #27323a; }
label { font-weight: 700; }
input, button, .button { box-sizing: border-box; width: 100%; min-height: 52px; padding: 0 1rem; border: 0; border-radius: 14px; font: inherit; }
input { background: #34414b; color: inherit; }
button, .button { margin-top: 0.5rem; background: #ffa53d; color: #1c242b; font-weight: 700; cursor: pointer; }
.button { display: grid; place-items: center; margin: 1.5rem 0 1rem; text-decoration: none; }
.button.secondary { margin: 0.75rem 0; background: #34414b; color: #fbf6ea; }
.code { padding: 1rem; border-radius: 20px; background: #27323a; text-align: center; }
.code strong { display: block; font-size: 2.25rem; letter-spacing: 0.25rem; user-select: all; }
summary { padding: 0.75rem 0; color: #b4c0c8; cursor: pointer; }
button.destructive { background: #ff8a8f; }
[role='alert'] { margin: 0; color: #ff8a8f; }
`;

/** `contentHtml` is inserted as is; the caller escapes the values in it. */
export function renderPage(title: string, contentHtml: string): string {
  return /* html */ `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Rackmates</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<header>Rackmates</header>
<main>
<h1>${escapeHtml(title)}</h1>
${contentHtml}
</main>
<nav>
<a href="${PAGE_PATHS.terms}">Terms</a>
<a href="${PAGE_PATHS.privacy}">Privacy</a>
<a href="${PAGE_PATHS.contact}">Contact</a>
<a href="${PAGE_PATHS.deleteAccount}">Delete account</a>
</nav>
</body>
</html>`;
}

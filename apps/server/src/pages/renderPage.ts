import type { Language } from '@trail-camera/contract/language';
import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';
import { BODY_FONT, DARK_COLORS, LIGHT_COLORS, PRODUCT_NAME, TITLE_FONT } from './brand';

export type PageContent = {
  language: Language;
  heading: string;
  paragraphs: string[];
  /** A link, or with `isPost` a button that posts an empty form to `url`. */
  action?: { label: string; url: string; isPost?: boolean };
  /** Small print below the action. */
  note?: string;
};

function declareColors(colors: typeof LIGHT_COLORS): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

// The Content-Security-Policy allows inline styles, but no inline script.
const renderTemplate = Handlebars.compile<PageContent>(`<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>{{heading}} – ${PRODUCT_NAME}</title>
<style>
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 480px; margin: 0 auto; padding: 14vh 16px 32px; background: var(--background);
  color: var(--text); font: 16px/1.5 ${BODY_FONT}; overflow-wrap: anywhere; }
header { padding: 0 8px 16px; color: var(--accent); font: 600 18px/1.3 ${TITLE_FONT}; }
main { display: grid; gap: 16px; padding: 24px; border-radius: 16px; background: var(--surface); }
h1 { font: 600 28px/1.2 ${TITLE_FONT}; }
p, small { color: var(--textMuted); }
.action { display: block; width: 100%; margin-top: 8px; padding: 14px 24px; border: 0; border-radius: 14px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer; }
</style>
</head>
<body>
<header>${PRODUCT_NAME}</header>
<main>
<h1>{{heading}}</h1>
{{#each paragraphs}}<p>{{this}}</p>{{/each}}
{{#with action}}
{{#if isPost}}
<form method="post" action="{{url}}"><button class="action">{{label}}</button></form>
{{else}}
<a class="action" href="{{url}}">{{label}}</a>
{{/if}}
{{/with}}
{{#if note}}<small>{{note}}</small>{{/if}}
</main>
</body>
</html>`);

/** Answers with a page in which every value of `content` is escaped. */
export function renderPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderTemplate(content));
}

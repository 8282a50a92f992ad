import Handlebars from 'handlebars';
import {
  BODY_FONT,
  DARK_COLORS as DARK,
  LIGHT_COLORS as LIGHT,
  PRODUCT_NAME,
  TITLE_FONT,
} from '../pages/brand';
import type { MailContent } from './mailContent';

const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const FACT_STYLE = `padding: 12px 0; border-top: 1px solid ${LIGHT.border}; font-size: 15px; vertical-align: top;`;

// Tables and inline styles, because many mail clients ignore style sheets. Those that read them get dark mode.
export const renderHtmlLayout = Handlebars.compile<MailContent>(`<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: ${DARK.background} !important; }
  .card { background: ${DARK.surface} !important; }
  .text { color: ${DARK.text} !important; border-color: ${DARK.border} !important; }
  .muted { color: ${DARK.textMuted} !important; border-color: ${DARK.border} !important; }
  .brand { color: ${DARK.accent} !important; }
  .action { background: ${DARK.accent} !important; color: ${DARK.onAccent} !important; }
}
</style>
</head>
<body class="page" style="margin: 0; background: ${LIGHT.background};">
<table class="page" ${TABLE_ATTRIBUTES} style="background: ${LIGHT.background};"><tr><td align="center" style="padding: 24px 16px 32px;">
<table ${TABLE_ATTRIBUTES} style="max-width: 560px; font-family: ${BODY_FONT}; line-height: 1.5; text-align: left; overflow-wrap: anywhere;">
<tr><td class="brand" style="padding: 0 8px 16px; color: ${LIGHT.accent}; font: 600 18px/1.3 ${TITLE_FONT};">${PRODUCT_NAME}</td></tr>
<tr><td class="card" style="background: ${LIGHT.surface}; border-radius: 16px;">
{{#with image}}
<img src="cid:{{contentId}}" alt="{{description}}" width="560" style="display: block; width: 100%; height: auto; border-radius: 16px 16px 0 0;">
{{/with}}
<table ${TABLE_ATTRIBUTES}><tr><td style="padding: 24px;">
<h1 class="text" style="margin: 0 0 16px; color: ${LIGHT.text}; font: 600 28px/1.2 ${TITLE_FONT};">{{heading}}</h1>
{{#each paragraphs}}
<p class="muted" style="margin: 0 0 16px; color: ${LIGHT.textMuted}; font-size: 16px;">{{this}}</p>
{{/each}}
{{#if facts}}
<table ${TABLE_ATTRIBUTES}>
{{#each facts}}
<tr>
<td class="muted" style="${FACT_STYLE} padding-right: 16px; color: ${LIGHT.textMuted}; white-space: nowrap;">{{label}}</td>
<td class="text" align="right" style="${FACT_STYLE} color: ${LIGHT.text}; font-weight: 500;">{{value}}</td>
</tr>
{{/each}}
</table>
{{/if}}
{{#with action}}
<a class="action" href="{{url}}" style="display: block; margin-top: 12px; padding: 14px 24px; border-radius: 14px; background: ${LIGHT.accent}; color: ${LIGHT.onAccent}; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none;">{{label}}</a>
{{/with}}
</td></tr></table>
</td></tr>
<tr><td class="muted" style="padding: 16px 8px 0; color: ${LIGHT.textMuted}; font-size: 13px;">
{{#if footer}}<p style="margin: 0 0 8px;">{{footer}}</p>{{/if}}
{{#each footerLinks}}
<a class="muted" href="{{url}}" style="color: ${LIGHT.textMuted};">{{label}}</a>{{#unless @last}} &nbsp;·&nbsp; {{/unless}}
{{/each}}
</td></tr>
</table>
</td></tr></table>
</body>
</html>`);

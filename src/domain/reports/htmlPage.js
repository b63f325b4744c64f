import { REPORT_STYLESHEET } from './reportStylesheet';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeHtml = (text) =>
  text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);

/** Returns an element whose content is the escaped `text`, or '' if there is no `text`. */
export const renderText = (tagName, text) =>
  text ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : '';

/** A card with a banner. `title` and `subtitle` are plain text. */
export const renderArticle = ({ title, subtitle, bodyHtml }) => `<article>
<header>${renderText('h1', title)}${renderText('p', subtitle)}</header>
${bodyHtml}
</article>`;

/** A complete document without external resources. `stylesheet` is added to REPORT_STYLESHEET. */
export const renderHtmlPage = (
  { title, bodyHtml, stylesheet = '' },
  { t, locale },
) => `<!doctype html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', title)}
<style>${REPORT_STYLESHEET}${stylesheet}</style>
</head>
<body>
${bodyHtml}
${renderText('footer', t('report.footer'))}
</body>
</html>
`;

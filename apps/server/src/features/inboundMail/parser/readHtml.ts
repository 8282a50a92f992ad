import { Parser } from 'htmlparser2';
import { findImageLink, type PictureLink } from './pictureLinks';

export type HtmlContent = { text: string; imageLinks: PictureLink[]; anchorUrls: string[] };

const BLOCK_TAGS = new Set([
  'br',
  'p',
  'div',
  'li',
  'dt',
  'tr',
  'table',
  'hr',
  'h1',
  'h2',
  'h3',
  'h4',
  'pre',
]);
const CELL_TAGS = new Set(['td', 'th', 'dd']);
const HIDDEN_TAGS = new Set(['style', 'script', 'title']);
// The parser searches its open elements for every tag, so the time grows with the square of the depth.
const MAX_DEPTH = 500;

/** Converts HTML to text with one line per block, and a tab between the cells of a table row. */
export function readHtml(html: string): HtmlContent {
  const content: HtmlContent = { text: '', imageLinks: [], anchorUrls: [] };
  let depth = 0;
  let isHidden = false;
  let isAtCellStart = false;
  let pendingSeparator = '';

  const parser = new Parser({
    onopentag(tag, attributes) {
      depth += 1;
      if (depth > MAX_DEPTH) {
        parser.pause();
      }
      isHidden = HIDDEN_TAGS.has(tag);
      // Mail programs wrap each cell's text in a paragraph, which must not break the row.
      if (tag === 'tr' || (BLOCK_TAGS.has(tag) && !isAtCellStart)) {
        pendingSeparator = '\n';
      } else if (CELL_TAGS.has(tag)) {
        pendingSeparator += '\t';
        isAtCellStart = true;
      }
      const imageLink = tag === 'img' ? findImageLink(attributes) : undefined;
      if (imageLink) {
        content.imageLinks.push(imageLink);
      }
      if (tag === 'a' && attributes.href) {
        content.anchorUrls.push(attributes.href);
      }
    },
    onclosetag(tag) {
      depth -= 1;
      isHidden = false;
      if (CELL_TAGS.has(tag) && pendingSeparator === '\n') {
        pendingSeparator = '';
      } else if (BLOCK_TAGS.has(tag)) {
        pendingSeparator = '\n';
      }
    },
    ontext(text) {
      if (!isHidden && (text.trim() || !pendingSeparator)) {
        content.text += pendingSeparator.replace('\n\t', '\n') + text.replace(/\s+/g, ' ');
        pendingSeparator = '';
        isAtCellStart = false;
      }
    },
  });
  parser.end(html);
  return content;
}

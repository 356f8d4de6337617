import {find as findLinks} from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` into `{text, url}` segments. Only web and mail addresses have a `url`. */
export function splitTextByLinks(text) {
  const links = findLinks(text, {defaultProtocol: 'https'}).filter(({href}) =>
    ALLOWED_SCHEME_PATTERN.test(href),
  );
  const segments = [];
  let offset = 0;
  for (const {start, end, href} of links) {
    // A keyboard capitalises the first word, and Android matches a scheme case-sensitively.
    const url = href.replace(ALLOWED_SCHEME_PATTERN, scheme => scheme.toLowerCase());
    segments.push({text: text.slice(offset, start)}, {text: text.slice(start, end), url});
    offset = end;
  }
  segments.push({text: text.slice(offset)});
  return segments.filter(segment => segment.text !== '');
}

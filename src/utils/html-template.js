class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

function toMarkup(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes every value, except other fragments and arrays of them. Returns a
 * fragment, whose `markup` is the HTML text.
 */
export function buildHtml(strings, ...values) {
  return new HtmlFragment(String.raw({ raw: strings }, ...values.map(toMarkup)));
}

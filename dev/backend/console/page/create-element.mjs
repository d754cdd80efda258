export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Returns a collapsed panel. Opening it closes the other panels of `groupName`. */
export function createPanel(groupName, title, content) {
  return createElement(
    'details',
    { name: groupName },
    createElement('summary', {}, title),
    content,
  );
}

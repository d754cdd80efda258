import { createElement, createPanel } from './create-element.mjs';

/** Formats a result as one line for each array item or object field, at any depth. */
function formatResult(result) {
  if (typeof result !== 'object' || result === null) return String(result ?? 'Done.');
  if (Array.isArray(result)) return result.map(formatResult).join('\n');
  return Object.entries(result)
    .filter(([, value]) => value !== null)
    .map(([field, value]) =>
      typeof value === 'object' ? formatResult(value) : `${field}: ${value}`,
    )
    .join('\n');
}

// One image is visible at a time, so that a camera cannot scan a neighboring QR code.
function createImagePanel({ caption, imageUrl }) {
  return createPanel('images', caption, createElement('img', { src: imageUrl, alt: caption }));
}

/** Runs an action and shows its result in `output`. A list of `{ caption, imageUrl }` shows images. */
export async function runAction(name, params, output = document.getElementById('status')) {
  output.replaceChildren();
  const response = await fetch(`actions/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(params),
  });
  const { result, error } = await response.json();
  // An action that calls a partner endpoint resolves to that endpoint's `{ status, body }`.
  output.classList.toggle('error', Boolean(error) || result?.status >= 400);
  if (result?.[0]?.imageUrl) output.replaceChildren(...result.map(createImagePanel));
  else output.textContent = error ?? formatResult(result);
}

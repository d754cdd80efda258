import checkout from './checkout';
import content from './content';
import core from './core';
import line from './line';
import profile from './profile';
import requests from './requests';
import shop from './shop';
import wallet from './wallet';

const MESSAGES = {
  ...core,
  ...line,
  ...wallet,
  ...checkout,
  ...shop,
  ...content,
  ...profile,
  ...requests,
};

/** Returns the user's text for a RequestError, a failed parse or any `{ reason, details? }`. */
export function getErrorMessage({ reason, details = {} }) {
  return (MESSAGES[reason] ?? MESSAGES.SERVER_ERROR)(details);
}

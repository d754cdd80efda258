import { act, screen } from '@testing-library/react-native';

/** Waits for the hosted page and reports it as loaded. Returns the props of the fake web view. */
export async function findHostedPage() {
  const { props } = await screen.findByTestId('web-view');
  act(() => props.onLoad());
  return props;
}

/** Navigates the hosted `page` to `url`. Returns whether the app allowed the navigation. */
export function navigateHostedPage(page, url) {
  let isAllowed;
  act(() => {
    isAllowed = page.shouldLoadUrl(url);
  });
  return isAllowed;
}

/**
 * Waits for the bank or card page, submits its form with `decision` ('approve', 'decline' or
 * 'cancel') and follows the redirect, which leads to the receipt.
 */
export async function submitHostedPage(decision = 'approve') {
  const page = await findHostedPage();
  const response = await globalThis.testHost.fetch(page.url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `decision=${decision}`,
    redirect: 'manual',
  });
  navigateHostedPage(page, new URL(response.headers.get('location'), page.url).href);
}

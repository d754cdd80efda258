import { t } from '@lingui/core/macro';

import NoticeBanner from '../../components/ui/notice-banner';
import { getGivenName } from '../../utils/format-values';

function getOpenText({ name, isPayer, isReturn }) {
  const givenName = getGivenName(name);
  if (!isPayer) return t`${givenName} has been notified, and can accept or decline.`;
  return isReturn
    ? t`${givenName} says this transfer was a mistake. Nothing leaves your wallet unless you agree.`
    : t`Pay only someone you know. Tama never asks you for money.`;
}

const NOTICES = {
  open: (description) => ({ children: getOpenText(description) }),
  paying: () => ({ tone: 'warning', children: t`The payment is being processed.` }),
  paid: ({ isPayer }) => ({
    tone: 'success',
    children: isPayer ? t`The money has been sent.` : t`The money has reached your wallet.`,
  }),
  declined: () => ({ title: t`This request was declined.` }),
  cancelled: () => ({ title: t`This request was cancelled.` }),
  expired: () => ({ title: t`This request has expired.` }),
};

/** What the state of a request means for the user. `description` is a result of describeMoneyRequest. */
export default function RequestNotice({ description }) {
  return <NoticeBanner {...NOTICES[description.state](description)} />;
}

import { t } from '@lingui/core/macro';

const CLOSED_REQUEST_MESSAGES = {
  paying: () => t`This request is already being paid.`,
  paid: () => t`This request has already been paid.`,
  declined: () => t`This request was declined.`,
  cancelled: () => t`This request was cancelled.`,
  expired: () => t`This request has expired.`,
};

export default {
  ALIAS_NOT_FOUND: () => t`This code does not belong to a Tama wallet. Ask for the number instead.`,
  MONEY_REQUEST_NOT_FOUND: () => t`This request no longer exists.`,
  MONEY_REQUEST_NOT_OPEN: ({ state }) => CLOSED_REQUEST_MESSAGES[state](),
  TRANSACTION_NOT_FOUND: () => t`This payment could not be found.`,
  NOT_RETURNABLE: () => t`This transfer cannot be asked back. Contact support for help.`,
  RETURN_WINDOW_CLOSED: () => t`This transfer is more than 24 hours old. Contact support for help.`,
};

import { t } from '@lingui/core/macro';

import StatusPill from '../../components/ui/status-pill';

/** Shows whether the user has sent money to this person before. */
export default function RecipientMark({ isFirstTime }) {
  return isFirstTime ? (
    <StatusPill tone="warning" label={t`First time`} />
  ) : (
    <StatusPill tone="success" label={t`Usual`} />
  );
}

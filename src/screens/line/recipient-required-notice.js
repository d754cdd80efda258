import { t } from '@lingui/core/macro';

import NoticeBanner from '../../components/ui/notice-banner';

/** Tells a user of another operator why a purchase needs a recipient. */
export default function RecipientRequiredNotice() {
  return (
    <NoticeBanner>
      {t`Your number is with another operator. Choose “Gift” to buy for someone else.`}
    </NoticeBanner>
  );
}

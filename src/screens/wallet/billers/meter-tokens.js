import { t } from '@lingui/core/macro';

import CodePanel from '../../../components/code-panel';
import SupportButton from '../../../components/support-button';
import NoticeBanner from '../../../components/ui/notice-banner';
import StyledText from '../../../components/ui/styled-text';

/** The tokens of a prepaid electricity payment, in entry order. Any other bill renders nothing. */
export default function MeterTokens({ transaction }) {
  const { meterTokens } = transaction.details;
  if (!meterTokens) return null;

  const tokenCount = meterTokens.length;
  if (tokenCount === 0) {
    return (
      <>
        <NoticeBanner tone="warning" title={t`The biller sent no meter code.`}>
          {t`Do not pay again. Give support the reference of this receipt.`}
        </NoticeBanner>
        <SupportButton />
      </>
    );
  }

  const getLabel = (position) =>
    tokenCount === 1 ? t`Code to enter on the meter` : t`Code ${position} of ${tokenCount}`;
  return (
    <>
      {tokenCount > 1 && (
        <StyledText variant="smallStrong" align="center">
          {t`Enter these codes on the meter, in this order.`}
        </StyledText>
      )}
      {meterTokens.map((token, index) => (
        <CodePanel
          key={token}
          label={getLabel(index + 1)}
          code={token}
          displayText={token.match(/\d{4}/g).join(' ')}
        />
      ))}
    </>
  );
}

import { t } from '@lingui/core/macro';

import CodePanel from '../../../components/code-panel';
import StyledText from '../../../components/ui/styled-text';
import { useMeterPayments } from './use-meter-payments';

/**
 * The tokens of a prepaid electricity payment, in entry order. Showing them also saves them for
 * offline use. Any other bill renders nothing.
 */
export default function MeterTokens({ transaction }) {
  useMeterPayments([transaction]);
  const { meterTokens } = transaction.details;
  if (!meterTokens) return null;

  const tokenCount = meterTokens.length;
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

import { t } from '@lingui/core/macro';
import { getPassPrice } from '@tama/functions/domain/passes';

import BottomSheet from '../../../components/ui/bottom-sheet';
import DetailRow from '../../../components/ui/detail-row';
import FlexBox from '../../../components/ui/flex-box';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatXof, localizeText } from '../../../utils/format-values';
import { listPassRows } from './pass-labels';
import UssdCode from './ussd-code';

/** The offline way to buy `pass`: its own USSD code, or the operator's pass menu. */
export default function UssdSheet({ pass, onClose }) {
  const { clock, config } = useRuntime();
  return (
    <BottomSheet title={localizeText(pass.name)} onClose={onClose}>
      <FlexBox gap="sm">
        {listPassRows(pass).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        <DetailRow label={t`Price`} value={formatXof(getPassPrice(pass, clock.now()))} />
      </FlexBox>
      <UssdCode
        label={t`You are offline. Buy this pass with your airtime by dialling:`}
        code={pass.ussdCode ?? config.passUssdCode}
      />
    </BottomSheet>
  );
}

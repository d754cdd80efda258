import { t } from '@lingui/core/macro';
import CardSim from 'lucide-react-native/icons/card-sim';

import StateMessage from '../../components/ui/state-message';

/** Explains why a number of another operator has no line features. Props go to StateMessage. */
export default function OtherOperatorMessage(props) {
  return (
    <StateMessage
      icon={CardSim}
      title={t`Your number is with another operator`}
      message={t`Tama cannot show its airtime or passes. You keep the wallet and the marketplace, and can top up someone else’s line.`}
      {...props}
    />
  );
}

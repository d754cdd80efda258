import { plural, t } from '@lingui/core/macro';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wifi from 'lucide-react-native/icons/wifi';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import StyledText from '../../../components/ui/styled-text';
import { formatTime } from '../../../utils/format-dates';
import { formatDataVolume, formatXof, localizeText } from '../../../utils/format-values';

function formatCallDuration(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = Math.round(totalSeconds % 60);
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

const SERVICES = {
  call: { icon: Phone, getTitle: () => t`Call`, describeQuantity: formatCallDuration },
  sms: {
    icon: MessageSquareText,
    getTitle: () => t`SMS`,
    describeQuantity: (messageCount) =>
      plural(messageCount, { one: '# message', other: '# messages' }),
  },
  data: { icon: Wifi, getTitle: () => t`Data without a pass`, describeQuantity: formatDataVolume },
  vas: {
    icon: Sparkles,
    getTitle: (label) => label ?? t`Service`,
    describeQuantity: () => t`Service`,
  },
  pass: { icon: Wifi, getTitle: (label) => label ?? t`Pass`, describeQuantity: () => t`Pass` },
};

/** One UsageRecord. `pass` is the catalog entry of its `passId`, if there is one. */
export default function UsageRow({ record, pass }) {
  const { service, at, quantity, costXof, label } = record;
  const { icon, getTitle, describeQuantity } = SERVICES[service];
  const freeLabel = service === 'pass' ? t`Gifted` : t`Included`;
  return (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={pass ? localizeText(pass.name) : getTitle(label)}
      subtitle={`${formatTime(at)} · ${describeQuantity(quantity)}`}
      trailing={
        costXof > 0 ? (
          <StyledText variant="bodyStrong">{formatXof(costXof)}</StyledText>
        ) : (
          <StyledText variant="smallStrong" color="success">
            {freeLabel}
          </StyledText>
        )
      }
    />
  );
}

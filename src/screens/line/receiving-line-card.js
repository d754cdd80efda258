import { t } from '@lingui/core/macro';
import { useNavigation, useRoute } from '@react-navigation/native';

import ActionButton from '../../components/ui/action-button';
import ContactAvatar from '../../components/ui/contact-avatar';
import ListRow from '../../components/ui/list-row';
import SurfaceCard from '../../components/ui/surface-card';
import { useBalanceQuery, useUser } from '../../hooks/use-account';
import { formatXof } from '../../utils/format-values';
import { describeRecipient } from './recipient-labels';

function describeOwnLine({ airtimeXof = null, isOperatorLine } = {}) {
  if (isOperatorLine === false) return t`Another operator`;
  if (airtimeXof === null) return null;
  const airtime = formatXof(airtimeXof);
  return t`Airtime: ${airtime}`;
}

/** The line that receives a purchase: `recipient`, or the user's. Its button changes that route param. */
export default function ReceivingLineCard({ recipient }) {
  const navigation = useNavigation();
  const route = useRoute();
  const displayName = useUser()?.displayName;
  const balance = useBalanceQuery().data;
  const { name, subtitle } = recipient
    ? describeRecipient(recipient)
    : { name: t`For me`, subtitle: describeOwnLine(balance) };

  return (
    <SurfaceCard isList>
      <ListRow
        leading={<ContactAvatar name={(recipient ? recipient.name : displayName) ?? ''} />}
        title={name}
        subtitle={subtitle}
        trailing={
          <ActionButton
            variant="link"
            label={recipient ? t`Change` : t`Gift`}
            onPress={() => navigation.navigate('LineRecipient', { returnRoute: route.name })}
          />
        }
      />
    </SurfaceCard>
  );
}

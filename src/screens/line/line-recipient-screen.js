import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import Smartphone from 'lucide-react-native/icons/smartphone';

import RecipientPicker from '../../components/recipient-picker/recipient-picker';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import SurfaceCard from '../../components/ui/surface-card';
import { useIsOperatorLine } from '../../hooks/use-account';
import { useSession } from '../../hooks/use-runtime';

/** Route params: `returnRoute`, whose `recipient` param becomes the choice, or null for the user. */
export default function LineRecipientScreen({ navigation, route }) {
  const ownMsisdn = useSession((session) => session.msisdn);
  const isOperatorLine = useIsOperatorLine();

  function selectRecipient(person) {
    const recipient = person.msisdn === ownMsisdn ? null : person;
    navigation.popTo(route.params.returnRoute, { recipient }, { merge: true });
  }
  return (
    <RecipientPicker title={t`Choose the recipient`} onSelect={selectRecipient}>
      {isOperatorLine && ownMsisdn && (
        <SurfaceCard isList>
          <ListRow
            leading={<IconBadge icon={Smartphone} />}
            title={t`For me`}
            subtitle={formatMobileNumber(ownMsisdn)}
            onPress={() => selectRecipient({ msisdn: ownMsisdn })}
          />
        </SurfaceCard>
      )}
    </RecipientPicker>
  );
}

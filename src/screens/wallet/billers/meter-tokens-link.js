import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import SurfaceCard from '../../../components/ui/surface-card';
import { useMeterPayments } from './use-meter-payments';

/** Points to the saved meter tokens, if there are any. It saves those of `history`, and reads nothing. */
export default function MeterTokensLink({ history }) {
  const navigation = useNavigation();
  if (useMeterPayments(history).length === 0) return null;
  return (
    <SurfaceCard isList>
      <ListRow
        leading={<IconBadge icon={Zap} />}
        title={t`My meter codes`}
        onPress={() => navigation.navigate('MeterTokens')}
      />
    </SurfaceCard>
  );
}

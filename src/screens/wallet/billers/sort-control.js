import { t } from '@lingui/core/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import NoticeBanner from '../../../components/ui/notice-banner';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';

/** States the order of a list of billers and offers to sort by distance. Takes usePosition's result. */
export default function SortControl({ status, position, requestPosition }) {
  const { device } = useRuntime();

  if (status === 'denied') {
    return (
      <NoticeBanner
        icon={MapPinOff}
        action={{ label: t`Settings`, onPress: device.links.openSettings }}
      >
        {t`Without your location, the list is in alphabetical order.`}
      </NoticeBanner>
    );
  }
  if (status === 'unavailable' && !position) {
    return (
      <NoticeBanner icon={MapPinOff} action={{ label: t`Try again`, onPress: requestPosition }}>
        {t`Your position was not found. Turn on your phone’s location.`}
      </NoticeBanner>
    );
  }
  return (
    <FlexBox isRow gap="md">
      <StyledText variant="small" color="textSecondary" style={styles.order}>
        {position ? t`Nearest first. Your position stays on your phone.` : t`From A to Z`}
      </StyledText>
      {!position && (
        <ActionButton
          variant="link"
          icon={LocateFixed}
          label={t`Sort by distance`}
          isLoading={status === 'locating'}
          onPress={requestPosition}
          style={styles.button}
        />
      )}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  order: { flex: 1 },
  button: { marginVertical: -SPACE.md },
});

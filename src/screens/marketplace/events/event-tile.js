import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import PressableArea from '../../../components/ui/pressable-area';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';
import { describeEvent, describeLowestPrice, formatEventDay } from './event-labels';

/** An event in a horizontal row. */
export default function EventTile({ event }) {
  const navigation = useNavigation();
  return (
    <PressableArea
      label={describeEvent(event)}
      onPress={() => navigation.navigate('Event', { event })}
      style={styles.tile}
    >
      <CatalogImage imageUrl={event.imageUrl} style={styles.image}>
        <StatusPill tone="warning" label={formatEventDay(event.startsAt)} />
      </CatalogImage>
      <StyledText variant="bodyStrong" numberOfLines={2}>
        {localizeText(event.title)}
      </StyledText>
      <StyledText variant="small" color="textSecondary">
        {describeLowestPrice(event)}
      </StyledText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: { width: 196 },
  image: {
    height: 128,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});

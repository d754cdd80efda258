import { useNavigation } from '@react-navigation/native';

import PressableArea from '../../../components/ui/pressable-area';
import { RADIUS } from '../../../constants/design-tokens';
import { describeEvent, describeLowestPrice, formatEventDay } from './event-labels';
import EventPoster from './event-poster';

export const FEATURED_EVENT_HEIGHT = 164;

export default function FeaturedEvent({ event }) {
  const navigation = useNavigation();
  return (
    <PressableArea
      label={describeEvent(event)}
      onPress={() => navigation.navigate('Event', { event })}
    >
      <EventPoster
        event={event}
        badge={formatEventDay(event.startsAt)}
        caption={describeLowestPrice(event)}
        style={{ minHeight: FEATURED_EVENT_HEIGHT, borderRadius: RADIUS.card }}
      />
    </PressableArea>
  );
}

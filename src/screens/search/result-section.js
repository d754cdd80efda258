import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ContactAvatar from '../../components/ui/contact-avatar';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import SectionTitle from '../../components/ui/section-title';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';

const ROW_COUNT_STEP = 5;

/** A titled card of search `entries`, shown ROW_COUNT_STEP at a time. */
export default function ResultSection({ title, entries }) {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const moreAction = { label: t`See more`, onPress: () => setRowCount(rowCount + ROW_COUNT_STEP) };
  return (
    <>
      <SectionTitle title={title} action={entries.length > rowCount && moreAction} />
      <SurfaceCard isList>
        {entries.slice(0, rowCount).map(({ id, icon, title: name, subtitle, price, route }) => (
          <ListRow
            key={id}
            leading={icon ? <IconBadge icon={icon} /> : <ContactAvatar name={name} />}
            title={name}
            subtitle={subtitle}
            label={[name, subtitle, price].filter(Boolean).join(', ')}
            trailing={price && <StyledText variant="bodyStrong">{price}</StyledText>}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </SurfaceCard>
    </>
  );
}

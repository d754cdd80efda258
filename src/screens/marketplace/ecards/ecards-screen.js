import { t } from '@lingui/core/macro';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getEcardProductsQuery } from '../../../api/queries/content';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import { SPACE } from '../../../constants/design-tokens';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import CardSkeleton from '../card-skeleton';
import HeaderLink from '../header-link';
import { ECARD_CATEGORIES } from './ecard-categories';
import EcardTile from './ecard-tile';

export default function EcardsScreen() {
  const [category, setCategory] = useState(null);
  const query = usePagedQuery(getEcardProductsQuery(category));

  const options = [
    { value: null, label: t`All` },
    ...Object.entries(ECARD_CATEGORIES).map(([value, { getLabel }]) => ({
      value,
      label: getLabel(),
    })),
  ];
  const empty = {
    icon: Gamepad2,
    title: t`No e-cards here for now`,
    message: t`New cards appear here as soon as they go on sale.`,
    action: category
      ? { label: t`See all e-cards`, onPress: () => setCategory(null) }
      : { label: t`Try again`, onPress: query.refresh },
  };
  const myCodesLink = <HeaderLink icon={KeyRound} label={t`My codes`} routeName="MyCodes" />;

  return (
    <ScreenLayout variant="list" title={t`Games & e-cards`} headerAction={myCodesLink}>
      <QueryList
        query={query}
        numColumns={2}
        header={<ChoicePills options={options} value={category} onChange={setCategory} />}
        skeleton={<CardSkeleton rowCount={3} columnCount={2} imageHeight={120} />}
        empty={empty}
        renderItem={({ item, index }) => (
          <EcardTile
            product={item}
            style={[styles.tile, index % 2 === 0 ? styles.leftTile : styles.rightTile]}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginBottom: SPACE.md },
  leftTile: { marginRight: SPACE.md / 2 },
  rightTile: { marginLeft: SPACE.md / 2 },
});

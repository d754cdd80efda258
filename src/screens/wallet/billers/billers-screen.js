import { t } from '@lingui/core/macro';
import { BILLER_CATEGORIES, searchBillers } from '@tama/functions/domain/billers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Router from 'lucide-react-native/icons/router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBillerAccountsQuery, getBillersQuery } from '../../../api/queries/billers';
import FlexBox from '../../../components/ui/flex-box';
import IconButton from '../../../components/ui/icon-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import SectionTitle from '../../../components/ui/section-title';
import TextField from '../../../components/ui/text-field';
import ThemedIcon from '../../../components/ui/themed-icon';
import TileGrid from '../../../components/ui/tile-grid';
import { SPACE } from '../../../constants/design-tokens';
import { useQuery } from '../../../hooks/use-query';
import { useUserId } from '../../../hooks/use-runtime';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import BillerList from './biller-list';
import PaidAccounts from './paid-accounts';

const RECENT_ACCOUNT_COUNT = 3;

function listTiles(navigation) {
  const categoryTiles = BILLER_CATEGORIES.map((category) => ({
    icon: BILL_CATEGORIES[category].icon,
    label: BILL_CATEGORIES[category].getLabel(),
    onPress: () => navigation.navigate('BillerCategory', { category }),
  }));
  const openInvoice = () => navigation.navigate('Invoice');
  return [...categoryTiles, { icon: Router, label: t`Landline & fiber`, onPress: openInvoice }];
}

export default function BillersScreen({ navigation }) {
  const catalog = useQuery(getBillersQuery());
  const accounts = useQuery(getBillerAccountsQuery(useUserId())).data;
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const billers = isSearching
    ? catalog.data && searchBillers(catalog.data, searchText)
    : catalog.data;
  const clearSearch = () => setSearchText('');

  const overview = (
    <FlexBox gap="lg">
      <TileGrid tiles={listTiles(navigation)} />
      <PaidAccounts accounts={accounts} billers={catalog.data} maxCount={RECENT_ACCOUNT_COUNT} />
      <SectionTitle title={t`All billers`} />
    </FlexBox>
  );
  const noMatch = {
    icon: SearchX,
    title: t`No biller found`,
    message: t`Try another name, a neighbourhood, or a word such as “water”.`,
    action: { label: t`See all billers`, onPress: clearSearch },
  };
  const noBiller = {
    icon: ReceiptText,
    title: t`No billers yet`,
    isCompact: true,
    action: { label: t`Try again`, onPress: catalog.refresh },
  };

  return (
    <ScreenLayout variant="list" title={t`Pay a bill`}>
      <View style={styles.search}>
        <TextField
          label={t`Search for a biller`}
          placeholder={t`Search for a biller`}
          isLabelHidden
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          maxLength={64}
          returnKeyType="search"
          leading={<ThemedIcon icon={Search} color="textSecondary" size={20} />}
          trailing={
            isSearching && <IconButton icon={X} label={t`Clear the search`} onPress={clearSearch} />
          }
        />
      </View>
      <BillerList
        query={catalog}
        billers={billers}
        header={!isSearching && overview}
        empty={isSearching ? noMatch : noBiller}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});

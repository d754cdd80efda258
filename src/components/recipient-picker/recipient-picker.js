import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import {
  formatMobileNumber,
  parseMobileNumber,
  stripNumberFormatting,
} from '@tama/functions/domain/mobile-number';
import { matchesSearchQuery } from '@tama/functions/domain/search-text';
import Search from 'lucide-react-native/icons/search';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import Star from 'lucide-react-native/icons/star';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import { useRecentRecipients, useSavedContacts } from '../../hooks/use-contacts';
import { useIsOnline } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import { maskMobileNumber } from '../../utils/number-mask';
import ConnectionNotice from '../connection-notice';
import ContactAvatar from '../ui/contact-avatar';
import IconButton from '../ui/icon-button';
import ListRow from '../ui/list-row';
import NoticeBanner from '../ui/notice-banner';
import ScreenLayout from '../ui/screen-layout';
import SectionTitle from '../ui/section-title';
import StateMessage from '../ui/state-message';
import SurfaceCard from '../ui/surface-card';
import TextField from '../ui/text-field';
import ThemedIcon from '../ui/themed-icon';
import FavoriteStrip from './favorite-strip';
import FavoriteStripSkeleton from './favorite-strip-skeleton';
import { useAddressBook } from './use-address-book';

function findRecipients(recipients, text) {
  const { ok, msisdn } = parseMobileNumber(text);
  if (ok)
    return [recipients.find((recipient) => recipient.msisdn === msisdn) ?? { name: null, msisdn }];

  const digits = stripNumberFormatting(text);
  const isNumber = /^\d+$/.test(digits);
  return recipients
    .filter(({ name, msisdn }) =>
      isNumber ? msisdn.includes(digits) : matchesSearchQuery(name ?? '', text),
    )
    .filter(
      (match, index, all) => all.findIndex(({ msisdn }) => msisdn === match.msisdn) === index,
    );
}

function RecipientRows({ recipients, onSelect }) {
  return (
    <SurfaceCard isList>
      {recipients.map(({ name, msisdn }) => (
        <ListRow
          key={msisdn}
          leading={<ContactAvatar name={name ?? ''} />}
          title={name ?? formatMobileNumber(msisdn)}
          subtitle={name ? formatMobileNumber(msisdn) : t`Use this number`}
          onPress={() => onSelect({ name, msisdn })}
        />
      ))}
    </SurfaceCard>
  );
}

function Favorites({ query: { data, error }, onSelect }) {
  const isOnline = useIsOnline();
  if (!data) return isOnline && !error && <FavoriteStripSkeleton />;
  if (data.length > 0) return <FavoriteStrip contacts={data} onSelect={onSelect} />;
  return (
    <NoticeBanner
      icon={Star}
    >{t`Save the people you often send money or airtime to.`}</NoticeBanner>
  );
}

/**
 * A whole screen that picks a person: typed, from the address book, a favourite or a recent one.
 * It calls `onSelect({ name, msisdn })`; `name` can be null, and is not the registered name.
 */
export default function RecipientPicker({
  title,
  emptyTitle = t`Who is it for?`,
  onSelect,
  children,
}) {
  const navigation = useNavigation();
  const favoritesQuery = useSavedContacts();
  const favorites = favoritesQuery.data ?? [];
  const recents = useRecentRecipients();
  const { openAddressBook, feedback } = useAddressBook(onSelect);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isSearching = text.trim() !== '';
  const matches = isSearching ? findRecipients([...favorites, ...recents], text) : recents;
  const parsedNumber = parseMobileNumber(text);
  const isNumberFinished =
    isSubmitted || stripNumberFormatting(text).replace(/\D/g, '').length >= 10;
  const hasNumberError = /\d/.test(text) && isNumberFinished && !parsedNumber.ok;

  function handleChangeText(nextText) {
    setText(maskMobileNumber(nextText));
    setIsSubmitted(false);
  }

  return (
    <ScreenLayout title={title}>
      <ConnectionNotice queries={[favoritesQuery]} />
      <TextField
        label={t`Name or number`}
        placeholder={t`Name or number`}
        isLabelHidden
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => (parsedNumber.ok ? onSelect(matches[0]) : setIsSubmitted(true))}
        errorMessage={hasNumberError ? getErrorMessage(parsedNumber) : null}
        autoCorrect={false}
        maxLength={64}
        returnKeyType="next"
        leading={<ThemedIcon icon={Search} color="textSecondary" size={20} />}
        trailing={
          <IconButton
            icon={SquareUserRound}
            color="primary"
            label={t`Open contacts`}
            onPress={openAddressBook}
          />
        }
      />
      {feedback}
      {!isSearching && (
        <>
          {children}
          <SectionTitle
            title={t`Favourites`}
            action={{
              label: favorites.length > 0 ? t`Edit` : t`Add`,
              onPress: () => navigation.navigate('Favorites'),
            }}
          />
          <Favorites query={favoritesQuery} onSelect={onSelect} />
          {recents.length > 0 && <SectionTitle title={t`Recent`} />}
        </>
      )}
      {matches.length > 0 && <RecipientRows recipients={matches} onSelect={onSelect} />}
      {matches.length === 0 && !hasNumberError && (
        <StateMessage
          isCompact
          icon={UsersRound}
          title={isSearching ? t`No match yet` : emptyTitle}
          message={t`Type the 10 digits of the number, or choose from your contacts.`}
          action={{ label: t`Choose a contact`, onPress: openAddressBook }}
        />
      )}
    </ScreenLayout>
  );
}

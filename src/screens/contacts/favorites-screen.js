import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { MAX_CONTACT_COUNT } from '../../api/queries/account';
import ConnectionNotice from '../../components/connection-notice';
import QueryContent from '../../components/query-content';
import ActionButton from '../../components/ui/action-button';
import ContactAvatar from '../../components/ui/contact-avatar';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SurfaceCard from '../../components/ui/surface-card';
import { useSavedContacts } from '../../hooks/use-contacts';
import { useIsOnline } from '../../hooks/use-runtime';
import FavoriteSheet from './favorite-sheet';

export default function FavoritesScreen() {
  const contacts = useSavedContacts();
  const isOnline = useIsOnline();
  const [editedContact, setEditedContact] = useState(null);
  const isFull = contacts.data?.length >= MAX_CONTACT_COUNT;

  const footer = isFull ? (
    <NoticeBanner>{t`Your list is full. Remove a favourite to add another.`}</NoticeBanner>
  ) : (
    <ActionButton
      icon={Plus}
      label={t`Add a favourite`}
      isDisabled={!isOnline}
      onPress={() => setEditedContact({})}
    />
  );
  return (
    <ScreenLayout title={t`Favourites`} footer={footer} onRefresh={contacts.refresh}>
      {contacts.data && <ConnectionNotice queries={[contacts]} />}
      <QueryContent
        query={contacts}
        empty={{
          icon: Star,
          title: t`No favourites yet`,
          message: t`Save the people you often send money or airtime to.`,
        }}
      >
        {(records) => (
          <SurfaceCard isList>
            {records.map((contact) => (
              <ListRow
                key={contact.id}
                leading={<ContactAvatar name={contact.name} />}
                title={contact.name}
                subtitle={formatMobileNumber(contact.msisdn)}
                onPress={() => setEditedContact(contact)}
              />
            ))}
          </SurfaceCard>
        )}
      </QueryContent>
      {editedContact && (
        <FavoriteSheet
          contact={editedContact}
          contacts={contacts}
          onClose={() => setEditedContact(null)}
        />
      )}
    </ScreenLayout>
  );
}

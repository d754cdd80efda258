import { t } from '@lingui/core/macro';
import { formatMobileNumber, parseMobileNumber } from '@tama/functions/domain/mobile-number';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import { useForm } from 'react-hook-form';

import ErrorNotice from '../../components/error-notice';
import FormTextField from '../../components/form-text-field';
import MobileNumberField from '../../components/mobile-number-field';
import { useAddressBook } from '../../components/recipient-picker/use-address-book';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import IconButton from '../../components/ui/icon-button';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-runtime';

const MAX_NAME_LENGTH = 60;

function toFormValues({ name, msisdn }) {
  return {
    name: name?.slice(0, MAX_NAME_LENGTH) ?? '',
    number: msisdn ? formatMobileNumber(msisdn) : '',
  };
}

/** Edits `contact`, or adds one if it has no id. `contacts` is the result of useSavedContacts. */
export default function FavoriteSheet({ contact, contacts, onClose }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({ defaultValues: toFormValues(contact) });
  const { openAddressBook, feedback } = useAddressBook((picked) => reset(toFormValues(picked)));

  const save = useAction(async ({ name, number }) => {
    const { msisdn } = parseMobileNumber(number);
    await contacts.saveContact({ name: name.trim(), msisdn });
    if (contact.id && contact.msisdn !== msisdn) await contacts.deleteContact(contact);
    onClose();
  });
  const removal = useAction(() => contacts.deleteContact(contact).then(onClose));

  const footer = (
    <>
      <ActionButton
        label={t`Save`}
        isDisabled={!isOnline}
        isLoading={save.isRunning}
        onPress={handleSubmit(save.run)}
      />
      {contact.id && (
        <ActionButton
          variant="danger"
          label={t`Remove`}
          isDisabled={!isOnline}
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={contact.id ? t`Edit favourite` : t`New favourite`}
      footer={footer}
      onClose={onClose}
    >
      <MobileNumberField
        control={control}
        name="number"
        label={t`Mobile number`}
        autoComplete="off"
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
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        validate={(name) => name.trim() !== '' || t`Enter a name.`}
      />
      <ErrorNotice error={save.error ?? removal.error} />
    </BottomSheet>
  );
}

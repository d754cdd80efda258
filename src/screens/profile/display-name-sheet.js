import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';

import ErrorNotice from '../../components/error-notice';
import FormTextField from '../../components/form-text-field';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import { useAction } from '../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';

// firestore.rules has the same limit.
const MAX_DISPLAY_NAME_LENGTH = 60;

export default function DisplayNameSheet({ user, onClose }) {
  const { api, session } = useRuntime();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: user.displayName } });
  const save = useAction(async ({ displayName }) => {
    const changes = { displayName: displayName.trim() };
    await api.mergeDocument(`users/${user.id}`, changes);
    session.updateCachedUser(user.id, changes);
    onClose();
  });

  const footer = (
    <ActionButton
      label={t`Save`}
      isDisabled={!isOnline}
      isLoading={save.isRunning}
      onPress={handleSubmit(save.run)}
    />
  );
  return (
    <BottomSheet title={t`Edit my name`} footer={footer} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label={t`Name`}
        hint={t`Tama greets you with this name.`}
        validate={(text) => text.trim() !== '' || t`Enter a name.`}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ErrorNotice error={save.error} />
    </BottomSheet>
  );
}

import { t } from '@lingui/core/macro';
import {
  getAddressFieldError,
  MAX_LANDMARK_LENGTH,
  MAX_NEIGHBORHOOD_LENGTH,
} from '@tama/functions/domain/delivery-address';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import { getSubtotalXof } from '@tama/functions/domain/store';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DELIVERY_ADDRESS_ENTRY } from '../../../api/queries/shop';
import FormTextField from '../../../components/form-text-field';
import MobileNumberField from '../../../components/mobile-number-field';
import ActionButton from '../../../components/ui/action-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import { SPACE } from '../../../constants/design-tokens';
import { useRuntime, useSession } from '../../../hooks/use-runtime';
import CommuneField from './commune-field';
import { useCart } from './use-cart';

function createValidator(field, message) {
  return (text) => getAddressFieldError(field, text) === null || message;
}

/** Edits the delivery address. Each change is saved, so going back loses nothing that was typed. */
export default function AddressScreen({ navigation }) {
  const { cache } = useRuntime();
  const { items } = useCart();
  const ownNumber = useSession(({ msisdn }) => msisdn && formatMobileNumber(msisdn));
  const blankAddress = { commune: '', neighborhood: '', landmark: '', phone: ownNumber };
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: cache.getData(DELIVERY_ADDRESS_ENTRY) ?? blankAddress,
  });
  useEffect(() => {
    const saveValues = ({ values }) => cache.setData(DELIVERY_ADDRESS_ENTRY, { ...values });
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [cache, subscribe]);

  const openReview = handleSubmit(() => navigation.popTo('OrderReview'));
  return (
    <ScreenLayout
      variant="form"
      title={t`Delivery address`}
      footer={<ActionButton label={t`Deliver to this address`} onPress={openReview} />}
    >
      <CommuneField
        control={control}
        subtotalXof={getSubtotalXof(items)}
        validate={createValidator('commune', t`Choose your commune.`)}
      />
      <FormTextField
        control={control}
        name="neighborhood"
        label={t`Neighbourhood`}
        placeholder={t`Such as Riviera Palmeraie`}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NEIGHBORHOOD_LENGTH}
        validate={createValidator('neighborhood', t`Enter the name of your neighbourhood.`)}
      />
      <FormTextField
        control={control}
        name="landmark"
        label={t`Landmark`}
        placeholder={t`Such as blue gate, opposite the pharmacy`}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={MAX_LANDMARK_LENGTH}
        validate={createValidator('landmark', t`Describe in a few words how to find you.`)}
        style={styles.landmarkInput}
      />
      <MobileNumberField
        control={control}
        name="phone"
        label={t`Number to call`}
        hint={t`The courier calls this number on arrival.`}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  landmarkInput: {
    minHeight: 76,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.md,
    textAlignVertical: 'top',
  },
});

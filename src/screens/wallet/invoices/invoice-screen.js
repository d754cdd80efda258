import { t } from '@lingui/core/macro';
import { parseInvoiceId } from '@tama/functions/domain/bill-reference';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Router from 'lucide-react-native/icons/router';

import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { useRuntime } from '../../../hooks/use-runtime';
import DocumentIllustration from '../document-illustration';
import ReferenceForm from '../reference-form';

export default function InvoiceScreen({ navigation }) {
  const { api } = useRuntime();
  return (
    <ReferenceForm
      title={t`Landline or fiber invoice`}
      field={{
        label: t`Invoice ID`,
        hint: t`It is printed on your invoice. Spaces and dashes do not matter.`,
        autoFocus: true,
        leading: <ThemedIcon icon={ReceiptText} color="textSecondary" size={20} />,
      }}
      parseText={parseInvoiceId}
      fetchRecord={({ invoiceId }) => api.callFunction('lookUpInvoice', { invoiceId })}
      onFound={(invoice) => navigation.navigate('InvoiceDetail', { invoice })}
    >
      <DocumentIllustration label={t`Invoice ID`} identifier="AB 1234 5678">
        <FlexBox isRow gap="sm">
          <IconBadge icon={Router} size={32} />
          <StyledText variant="smallStrong" allowFontScaling={false}>
            {t`Telecom invoice`}
          </StyledText>
        </FlexBox>
        <SkeletonBlock height={6} />
        <SkeletonBlock width="80%" height={6} />
        <SkeletonBlock width="50%" height={6} />
      </DocumentIllustration>
    </ReferenceForm>
  );
}

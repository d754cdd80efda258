import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import ConnectionNotice from '../../components/connection-notice';
import ErrorNotice from '../../components/error-notice';
import BottomSheet from '../../components/ui/bottom-sheet';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { useIsOnline } from '../../hooks/use-runtime';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import MonthPicker from './month-picker';
import { useStatementSharing } from './use-statement-sharing';

function listFormats() {
  return [
    {
      format: 'pdf',
      icon: FileText,
      tone: 'primary',
      title: t`Share as PDF`,
      subtitle: t`To print or send`,
    },
    {
      format: 'csv',
      icon: FileSpreadsheet,
      tone: 'success',
      title: t`Share as CSV`,
      subtitle: t`To open in Excel`,
    },
  ];
}

/** Selects the month and the format of a wallet statement, and shares it. */
export default function StatementSheet({ initialMonth, onClose }) {
  const { colors } = useThemeTokens();
  const isOnline = useIsOnline();
  const sharing = useStatementSharing();
  const [month, setMonth] = useState(initialMonth);
  const [selectedFormat, setSelectedFormat] = useState(null);

  function shareStatement(format) {
    setSelectedFormat(format);
    sharing.run(month, format);
  }

  return (
    <BottomSheet title={t`Wallet statement`} isBusy={sharing.isRunning} onClose={onClose}>
      <StyledText color="textSecondary">
        {t`Every movement of the month, with your opening and closing balances.`}
      </StyledText>
      <MonthPicker month={month} onChange={setMonth} isDisabled={sharing.isRunning} />
      <SurfaceCard isList>
        {listFormats().map(({ format, icon, tone, title, subtitle }) => {
          const isPreparing = sharing.isRunning && format === selectedFormat;
          return (
            <ListRow
              key={format}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={title}
              subtitle={isPreparing ? t`Preparing the statement…` : subtitle}
              trailing={isPreparing ? <ActivityIndicator color={colors.primary} /> : undefined}
              isDisabled={!isOnline || (sharing.isRunning && !isPreparing)}
              onPress={() => shareStatement(format)}
            />
          );
        })}
      </SurfaceCard>
      {isOnline ? <ErrorNotice error={sharing.error} /> : <ConnectionNotice />}
    </BottomSheet>
  );
}

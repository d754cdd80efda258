import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import BottomSheet from '../../components/ui/bottom-sheet';
import ListRow from '../../components/ui/list-row';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import ThemedIcon from '../../components/ui/themed-icon';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useRuntime, useSession } from '../../hooks/use-runtime';

export default function LanguageSheet({ onClose }) {
  const { session } = useRuntime();
  const activeLanguage = useSession((state) => state.language);

  function selectLanguage(language) {
    session.setLanguage(language);
    onClose();
  }
  return (
    <BottomSheet title={t`Language`} onClose={onClose}>
      <StyledText color="textSecondary">{t`For the app and for the SMS that we send you.`}</StyledText>
      <SurfaceCard isList role="radiogroup">
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => {
          const isActive = language === activeLanguage;
          return (
            <ListRow
              key={language}
              title={name}
              role="radio"
              aria-checked={isActive}
              trailing={
                <ThemedIcon
                  icon={isActive ? CircleCheck : Circle}
                  color={isActive ? 'primary' : 'inputBorder'}
                />
              }
              onPress={() => selectLanguage(language)}
            />
          );
        })}
      </SurfaceCard>
    </BottomSheet>
  );
}

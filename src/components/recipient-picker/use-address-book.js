import { t } from '@lingui/core/macro';
import { formatMobileNumber, parseMobileNumber } from '@tama/functions/domain/mobile-number';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import ContactAvatar from '../ui/contact-avatar';
import ListRow from '../ui/list-row';
import NoticeBanner from '../ui/notice-banner';
import SectionTitle from '../ui/section-title';
import SurfaceCard from '../ui/surface-card';

/** Returns the distinct mobile numbers of a contact. `legacyText` is set on a converted one. */
function listMobileNumbers(numberTexts) {
  const numbers = new Map();
  for (const text of numberTexts) {
    const { ok, msisdn } = parseMobileNumber(text, { allowLegacyFormat: true });
    const isCurrentFormat = parseMobileNumber(text).ok;
    if (ok && (isCurrentFormat || !numbers.has(msisdn))) {
      numbers.set(msisdn, { msisdn, legacyText: isCurrentFormat ? null : text });
    }
  }
  return [...numbers.values()];
}

/** Not a sheet: the picker resolves while it is still closing, when iOS cannot present a Modal. */
function NumberChoice({ name, numbers, onSelect, onClose }) {
  return (
    <>
      <SectionTitle
        title={numbers.length > 1 ? t`Which number?` : t`Confirm the number`}
        action={{ label: t`Close`, onPress: onClose }}
      />
      <SurfaceCard isList>
        {numbers.map(({ msisdn, legacyText }) => (
          <ListRow
            key={msisdn}
            leading={<ContactAvatar name={name ?? ''} />}
            title={formatMobileNumber(msisdn)}
            subtitle={legacyText ? t`New format of ${legacyText}` : name}
            onPress={() => onSelect({ name, msisdn })}
          />
        ))}
      </SurfaceCard>
    </>
  );
}

/**
 * Opens the phone's contact picker and calls `onSelect({ name, msisdn })`. `feedback` is the element
 * to render: a refusal, a contact without a mobile number, or the choice between its numbers.
 */
export function useAddressBook(onSelect) {
  const { device } = useRuntime();
  const [result, setResult] = useState(null);

  const picker = useAction(async () => {
    Keyboard.dismiss();
    setResult(null);
    const { status, name, numbers: numberTexts = [] } = await device.contacts.pickContact();
    const numbers = listMobileNumbers(numberTexts);
    if (numbers.length === 1 && !numbers[0].legacyText)
      onSelect({ name, msisdn: numbers[0].msisdn });
    else if (status !== 'cancelled') setResult({ status, name, numbers });
  });

  function selectNumber(recipient) {
    setResult(null);
    onSelect(recipient);
  }

  function renderFeedback() {
    if (picker.error || result?.status === 'denied') {
      return (
        <NoticeBanner action={{ label: t`Settings`, onPress: device.links.openSettings }}>
          {t`Tama cannot open your contacts. You can still type the number.`}
        </NoticeBanner>
      );
    }
    if (!result) return null;
    if (result.numbers.length === 0) {
      return (
        <NoticeBanner tone="warning">{t`This contact has no Côte d’Ivoire mobile number.`}</NoticeBanner>
      );
    }
    return <NumberChoice {...result} onSelect={selectNumber} onClose={() => setResult(null)} />;
  }

  return { openAddressBook: picker.run, feedback: renderFeedback() };
}

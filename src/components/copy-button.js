import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { useRuntime } from '../hooks/use-runtime';
import ActionButton from './ui/action-button';

export default function CopyButton({ text, variant = 'link', style }) {
  const { device } = useRuntime();
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === text;

  async function copyText() {
    await device.copyText(text);
    setCopiedText(text);
  }
  return (
    <ActionButton
      variant={variant}
      icon={isCopied ? Check : Copy}
      label={isCopied ? t`Copied` : t`Copy`}
      onPress={copyText}
      style={style}
    />
  );
}

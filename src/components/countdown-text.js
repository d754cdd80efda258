import { SECOND_MS } from '@tama/functions/domain/time';
import { useEffect, useReducer } from 'react';

import { useRuntime } from '../hooks/use-runtime';
import { formatCountdown } from '../utils/format-dates';
import StyledText from './ui/styled-text';

/** The time left until `deadlineMs`, passed through `formatText`. A tick renders only this text. */
export default function CountdownText({ deadlineMs, formatText = (time) => time, ...textProps }) {
  const { clock } = useRuntime();
  const [, requestRender] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <StyledText role="timer" style={{ fontVariant: ['tabular-nums'] }} {...textProps}>
      {formatText(formatCountdown(Math.max(0, deadlineMs - clock.now())))}
    </StyledText>
  );
}

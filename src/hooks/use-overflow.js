import { useState } from 'react';

/**
 * Returns `scrollViewProps` that measure a ScrollView, and `isOverflowing`: whether its content,
 * less the `bottomPadding` in points, is taller than the view.
 */
export function useOverflow(bottomPadding) {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight - bottomPadding > viewHeight,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
}

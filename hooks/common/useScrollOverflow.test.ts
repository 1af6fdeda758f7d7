import { act, renderHook } from '@testing-library/react-native';

import { useScrollOverflow } from './useScrollOverflow';

test.each([
  { contentHeight: 600, isOverflowing: true },
  { contentHeight: 500.5, isOverflowing: false },
])(
  'in a viewport of 500, $contentHeight overflows: $isOverflowing',
  ({ contentHeight, isOverflowing }) => {
    const { result } = renderHook(useScrollOverflow);
    const { onLayout, onContentSizeChange } = result.current.scrollViewProps;

    act(() => {
      onContentSizeChange(390, contentHeight);
      onLayout({ nativeEvent: { layout: { height: 500 } } });
    });

    expect(result.current.isOverflowing).toBe(isOverflowing);
  },
);

import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface Heights {
  viewport: number;
  content: number;
}

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the scroll view that gets `scrollViewProps` is shorter than its content. */
export function useScrollOverflow(): ScrollOverflow {
  const heightsRef = useRef<Heights>({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(change: Partial<Heights>): void {
    heightsRef.current = { ...heightsRef.current, ...change };
    // The two heights are rounded to pixels separately.
    setIsOverflowing(heightsRef.current.content - heightsRef.current.viewport > 1);
  }

  return {
    isOverflowing,
    scrollViewProps: {
      onLayout: (event) => updateHeights({ viewport: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, height) => updateHeights({ content: height }),
    },
  };
}

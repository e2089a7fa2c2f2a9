import { useCallback, useState, type RefCallback } from 'react';
import type { HostInstance, ViewProps } from 'react-native';

interface ViewWidth {
  /** 0 in the first render, which is never painted. */
  width: number;
  measuredViewProps: Pick<ViewProps, 'onLayout'> & { ref: RefCallback<HostInstance> };
}

/** Measures a view as it mounts, since `onLayout` alone would leave a frame without its content. */
export function useViewWidth(): ViewWidth {
  const [width, setWidth] = useState(0);
  const ref = useCallback((view: HostInstance | null) => {
    if (view?.offsetWidth) setWidth(view.offsetWidth);
  }, []);
  return {
    width,
    measuredViewProps: {
      ref,
      onLayout: ({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width)),
    },
  };
}

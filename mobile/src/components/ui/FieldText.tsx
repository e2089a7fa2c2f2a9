import { useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { registerFieldError } from '../../stores/overlays/fieldErrorStore';
import { Text, type TextProps } from './Text';

/** Hidden from screen readers, since the control below it carries the same label. */
export function FieldLabel(props: TextProps): ReactElement {
  return <Text aria-hidden variant="captionBold" color="textSecondary" {...props} />;
}

/** Is spoken and scrolled into view when it appears. */
export function FieldError({ children }: { children: string }): ReactElement {
  const elementRef = useRef<ComponentRef<typeof View>>(null);
  useAnnouncement(children);
  useLayoutEffect(
    () => (elementRef.current ? registerFieldError(elementRef.current) : undefined),
    [],
  );
  return (
    <View ref={elementRef}>
      <Text role="alert" variant="caption" color="error">
        {children}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** Hidden from screen readers, since the control below it carries the same label. */
export function FieldLabel(props: TextProps): ReactElement {
  return <Text aria-hidden variant="captionBold" color="textSecondary" {...props} />;
}

export function FieldError(props: TextProps): ReactElement {
  return <Text role="alert" variant="caption" color="error" {...props} />;
}

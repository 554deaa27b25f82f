import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger" className="px-1">
      {message}
    </Text>
  );
}

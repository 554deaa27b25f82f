import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger" className="px-1">
      {message}
    </Text>
  );
}

import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { ScrollScreen } from '../../components/screen';
import { Text } from '../../components/text';
import type { RouteProps } from '../../navigation/routes';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RouteProps<'Legal'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <ScrollScreen title={title}>
      {Object.entries(sections).map(([heading, text]) => (
        <Card key={heading} tabIndex={0} className="gap-1">
          <Text role="heading" variant="bodyStrong">
            {heading}
          </Text>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

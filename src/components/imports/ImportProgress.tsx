import type {ReactElement} from 'react';
import {Card} from '../common/Card';
import {LoadingIndicator} from '../common/LoadingIndicator';
import {Text} from '../common/Text';

export function ImportProgress({message}: {message: string}): ReactElement {
  return (
    <Card>
      <LoadingIndicator compact />
      <Text role="status" color="secondaryText" centered>
        {message}
      </Text>
    </Card>
  );
}

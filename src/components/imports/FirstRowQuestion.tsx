import type {ImportField, TableOptions} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

interface FirstRowQuestionProps {
  header: string;
  nameField: ImportField;
  onAnswer: (options: TableOptions) => void;
}

/** For a file of one column whose first row is not a known header. */
export function FirstRowQuestion({
  header,
  nameField,
  onAnswer,
}: FirstRowQuestionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('imports.firstRow.question', {header})}>
      <Text color="secondaryText">{t('imports.firstRow.hint')}</Text>
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('imports.firstRow.name')}
          onPress={() => onAnswer({hasHeader: false})}
        />
        <Button
          variant="outlined"
          title={t('imports.firstRow.header')}
          onPress={() => onAnswer({columnMapping: {[header]: nameField}})}
        />
      </ButtonRow>
    </Card>
  );
}

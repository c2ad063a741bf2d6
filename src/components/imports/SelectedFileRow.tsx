import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileImport} from '../../hooks/useFileImport';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {SelectField} from '../common/SelectField';

interface SelectedFileRowProps {
  fileImport: Pick<
    FileImport<unknown>,
    'selection' | 'picking' | 'layout' | 'changeOptions'
  >;
}

export function SelectedFileRow({
  fileImport: {selection, picking, layout, changeOptions},
}: SelectedFileRowProps): ReactElement {
  const {t} = useTranslation();

  function changeSheet(sheetName: string): void {
    changeOptions({
      sheetName,
      hasHeader: undefined,
      skipNameOnlyRows: undefined,
      columnMapping: undefined,
    });
  }

  return (
    <BorderedRow
      icon="description"
      title={selection?.file.name ?? ''}
      trailing={
        <Button
          variant="text"
          compact
          title={t('imports.change')}
          label={t('imports.changeFile')}
          onPress={picking.mutate}
        />
      }>
      {layout && layout.sheetNames.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          options={layout.sheetNames.map(name => ({value: name, label: name}))}
          value={selection?.options.sheetName ?? layout.sheetName ?? undefined}
          onChange={changeSheet}
        />
      )}
    </BorderedRow>
  );
}

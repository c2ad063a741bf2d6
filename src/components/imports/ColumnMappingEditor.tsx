import type {ImportField, ImportLayout, TableOptions} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../common/SelectField';
import {SwitchField} from '../common/SwitchField';

export interface ColumnMappingProps {
  layout: ImportLayout;
  fields: readonly ImportField[];
  disabled: boolean;
  onChange: (options: TableOptions) => void;
}

export function ColumnMappingEditor({
  layout: {columns, headerRowNumber},
  fields,
  disabled,
  onChange,
}: ColumnMappingProps): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: null, label: t('imports.columns.ignore')},
    ...fields.map(field => ({
      value: field,
      label: t(`imports.fields.${field}`),
    })),
  ];

  /** Lists every column, so that no ignored column takes over a field that this change releases. */
  function assignField(
    changedHeader: string,
    assignedField: ImportField | null,
  ): void {
    const entries = columns.map(({header, field}) => [
      header,
      field === assignedField ? null : field,
    ]);
    onChange({
      columnMapping: Object.fromEntries([
        ...entries,
        [changedHeader, assignedField],
      ]),
    });
  }

  return (
    <>
      <SwitchField
        label={t('imports.columns.hasHeader')}
        hint={
          headerRowNumber === null
            ? t('imports.columns.noHeaderHint')
            : t('imports.columns.headerHint', {rowNumber: headerRowNumber})
        }
        value={headerRowNumber !== null}
        disabled={disabled}
        onChange={hasHeader => onChange({hasHeader, columnMapping: undefined})}
      />
      {columns.map(({header, field, sample}) => (
        <SelectField
          key={header}
          label={header}
          hint={sample ? t('imports.columns.sample', {sample}) : undefined}
          searchable={false}
          options={options}
          value={field}
          disabled={disabled}
          onChange={assignedField => assignField(header, assignedField)}
        />
      ))}
    </>
  );
}

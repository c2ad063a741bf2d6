import type {ImportField} from '@lendcrate/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileImport} from '../../hooks/useFileImport';
import {useIsOnline} from '../../hooks/useIsOnline';
import {hasErrorCode} from '../../utils/ApiError';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {InlineError} from '../common/InlineError';
import {PageContainer} from '../common/PageContainer';
import {SelectField} from '../common/SelectField';
import {ColumnMappingCard} from './ColumnMappingCard';
import {EncodingChoice} from './EncodingChoice';
import {FileError} from './FileError';
import {ImportProgress} from './ImportProgress';

interface FilePreviewPageProps<Result> {
  fileImport: FileImport<Result>;
  fields: readonly ImportField[];
  /** Counts and warnings, shown above the column mapping. */
  summary: ReactNode;
  /** Row lists, shown below the column mapping. */
  children: ReactNode;
  /** null disables confirming. */
  confirmTitle: string | null;
  onConfirm: () => void;
}

export function FilePreviewPage<Result>({
  fileImport: {
    selection,
    picking,
    preview,
    layout,
    confirmation,
    changeOptions,
    clearSelection,
  },
  fields,
  summary,
  children,
  confirmTitle,
  onConfirm,
}: FilePreviewPageProps<Result>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {encoding, columnMapping, sheetName} = selection?.options ?? {};
  const needsEncoding = hasErrorCode(preview.error, 'invalid_encoding');
  const needsMapping = hasErrorCode(preview.error, 'missing_name_column');

  if (confirmation.isPending) {
    return (
      <PageContainer centered>
        <ImportProgress message={t('imports.importing')} />
      </PageContainer>
    );
  }

  const footer = (
    <>
      <InlineError error={confirmation.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('common.cancel')}
          onPress={clearSelection}
        />
        <Button
          title={confirmTitle ?? t('imports.confirm')}
          disabled={!isOnline || confirmTitle === null}
          loading={preview.isFetching}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );

  return (
    <PageContainer key={selection?.id} footer={footer}>
      <BorderedRow
        icon="description"
        title={selection?.file.name ?? ''}
        trailing={
          <Button
            variant="text"
            compact
            title={t('imports.changeFile')}
            onPress={picking.mutate}
          />
        }>
        {layout && layout.sheetNames.length > 1 && (
          <SelectField
            label={t('imports.sheet')}
            options={layout.sheetNames.map(name => ({
              value: name,
              label: name,
            }))}
            value={sheetName ?? layout.sheetName ?? undefined}
            onChange={name =>
              changeOptions({
                sheetName: name,
                hasHeader: undefined,
                columnMapping: undefined,
              })
            }
          />
        )}
      </BorderedRow>
      <InlineError error={picking.error} />
      {preview.isPending && <ImportProgress message={t('imports.reading')} />}
      <FileError error={preview.error} onRetry={preview.refetch} />
      {(needsEncoding || encoding !== undefined) && (
        <EncodingChoice
          isRequired={needsEncoding}
          value={encoding}
          onChange={label =>
            changeOptions({encoding: label, columnMapping: undefined})
          }
        />
      )}
      {summary}
      {layout && (
        <ColumnMappingCard
          key={layout.sheetName}
          layout={layout}
          fields={fields}
          initiallyExpanded={needsMapping || columnMapping !== undefined}
          disabled={preview.isFetching}
          onChange={changeOptions}
        />
      )}
      {children}
    </PageContainer>
  );
}

import type {ImportField} from '@lendcrate/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileImport} from '../../hooks/useFileImport';
import {useIsOnline} from '../../hooks/useIsOnline';
import {hasErrorCode} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Callout} from '../common/Callout';
import {InlineError} from '../common/InlineError';
import {PageContainer} from '../common/PageContainer';
import {ColumnMappingCard} from './ColumnMappingCard';
import {EncodingChoice} from './EncodingChoice';
import {canRetryFile, FileError} from './FileError';
import {FirstRowQuestion} from './FirstRowQuestion';
import {HeadingRowNotices} from './HeadingRowNotices';
import {ImportProgress} from './ImportProgress';
import {SelectedFileRow} from './SelectedFileRow';

interface FilePreviewPageProps<Result> {
  fileImport: FileImport<Result>;
  fields: readonly ImportField[];
  nameField: ImportField;
  /** Counts and warnings, shown above the column mapping. */
  summary: ReactNode;
  /** Row lists, shown below the column mapping. */
  children: ReactNode;
  /** null disables confirming. */
  confirmTitle: string | null;
  onConfirm: () => void;
}

export function FilePreviewPage<Result>({
  fileImport,
  fields,
  nameField,
  summary,
  children,
  confirmTitle,
  onConfirm,
}: FilePreviewPageProps<Result>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {
    selection,
    picking,
    preview,
    layout,
    confirmation,
    changeOptions,
    clearSelection,
  } = fileImport;
  const {encoding, columnMapping} = selection?.options ?? {};
  const needsEncoding = hasErrorCode(preview.error, 'invalid_encoding');
  const needsMapping = hasErrorCode(preview.error, 'missing_name_column');
  const unknownHeader =
    needsMapping && !columnMapping && layout?.columns.length === 1
      ? layout.columns[0]?.header
      : undefined;
  const needsAnotherFile =
    preview.isError &&
    !needsEncoding &&
    !needsMapping &&
    !canRetryFile(preview.error);

  if (confirmation.isPending) {
    return (
      <PageContainer centered>
        <ImportProgress message={t('imports.importingFile')} />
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
        {needsAnotherFile ? (
          <Button
            title={t('imports.chooseAnother')}
            disabled={!isOnline}
            onPress={picking.mutate}
          />
        ) : (
          <Button
            title={confirmTitle ?? t('imports.confirm')}
            disabled={!isOnline || confirmTitle === null}
            loading={preview.isFetching}
            onPress={onConfirm}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <PageContainer key={selection?.id} footer={footer}>
      <SelectedFileRow fileImport={fileImport} />
      <InlineError error={picking.error} />
      {preview.isPending && <ImportProgress message={t('imports.reading')} />}
      {unknownHeader ? (
        <FirstRowQuestion
          header={unknownHeader}
          nameField={nameField}
          onAnswer={changeOptions}
        />
      ) : (
        <FileError error={preview.error} onRetry={preview.refetch} />
      )}
      {(needsEncoding || encoding !== undefined) && (
        <EncodingChoice
          isRequired={needsEncoding}
          value={encoding}
          onChange={label =>
            changeOptions({encoding: label, columnMapping: undefined})
          }
        />
      )}
      {preview.data && layout?.columns.every(({sample}) => sample === '') && (
        <Callout tone="warning" message={t('imports.noRows')} />
      )}
      {summary}
      {preview.data && layout && (
        <HeadingRowNotices
          layout={layout}
          skipNameOnlyRows={selection?.options.skipNameOnlyRows ?? false}
          onChange={skipNameOnlyRows => changeOptions({skipNameOnlyRows})}
        />
      )}
      {layout && !unknownHeader && (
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

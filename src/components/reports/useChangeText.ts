import type {AuditEntry} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** Their values are identifiers or too long to show. */
const FIELDS_WITHOUT_VALUES = ['description', 'photoUploadId', 'folderId'];

/** Returns one line per changed field, such as `Stock: 1 → 3`, with the labels of the form that edits it. */
export function useChangeText(
  entry: AuditEntry,
  groupCurrency: string | undefined,
): string {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {category, changedFields = {}, currency = groupCurrency} = entry;
  const labels: Partial<Record<string, string>> =
    category === 'group'
      ? {
          ...t('groups.form', {returnObjects: true}),
          userReturnDefault: t('groups.form.userReturn'),
        }
      : {
          ...t('items.fields', {returnObjects: true, currency}),
          photoUploadId: t('items.fields.photo'),
          folderId: t('items.fields.folder'),
        };

  function formatValue(field: string, value: unknown): string {
    if (field === 'userReturn') {
      const choice = value ? 'borrower' : 'admin';
      return t(`items.userReturn.${value === null ? 'groupDefault' : choice}`);
    }
    if (typeof value === 'boolean') {
      return t(value ? 'reports.audit.on' : 'reports.audit.off');
    }
    if (field === 'price' && typeof value === 'number' && currency) {
      return formatMoney(value, currency);
    }
    return [value].flat().join(' ') || t('reports.audit.notSet');
  }

  return Object.entries(changedFields)
    .filter(([field]) => labels[field])
    .map(([field, {from, to}]) =>
      FIELDS_WITHOUT_VALUES.includes(field)
        ? labels[field]
        : `${labels[field]}: ${formatValue(field, from)} → ${formatValue(field, to)}`,
    )
    .join('\n');
}

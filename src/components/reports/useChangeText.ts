import type {AuditEntry} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** Their values are identifiers or too long to show. */
const FIELDS_WITHOUT_VALUES = ['description', 'photoUploadId', 'folderId'];

/** Returns a function that gives one line per changed field, such as `Stock: 1 → 3`. */
export function useChangeText(
  groupCurrency: string | undefined,
): (entry: AuditEntry) => string[] {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const labels: Partial<Record<string, string>> = t('reports.audit.fields', {
    returnObjects: true,
  });

  return ({changedFields = {}, currency = groupCurrency}) => {
    function formatValue(field: string, value: unknown): string {
      if (typeof value === 'boolean') {
        return t(value ? 'reports.audit.on' : 'reports.audit.off');
      }
      if (field === 'price' && typeof value === 'number' && currency) {
        return formatMoney(value, currency);
      }
      return [value].flat().join(' ') || t('reports.audit.notSet');
    }

    return Object.entries(changedFields).flatMap(([field, {from, to}]) => {
      const label = labels[field];
      if (!label) {
        return [];
      }
      return FIELDS_WITHOUT_VALUES.includes(field)
        ? label
        : `${label}: ${formatValue(field, from)} → ${formatValue(field, to)}`;
    });
  };
}

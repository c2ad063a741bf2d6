import {countDays, type BlockedDates} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';
import {BorderedRow} from '../../common/BorderedRow';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {FieldMessage} from '../../common/FieldMessage';
import {IconButton} from '../../common/IconButton';
import {BlockedDatesDialog} from './BlockedDatesDialog';
import type {ItemFormControl} from './itemFormSchema';

function getRangeKey({startDate, endDate}: BlockedDates): string {
  return `${startDate}/${endDate}`;
}

export function BlockedDatesCard({
  control,
  groupId,
}: {
  control: ItemFormControl;
  groupId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {field, fieldState} = useController({control, name: 'blockedRanges'});
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function omitRange(omittedRange: BlockedDates): BlockedDates[] {
    return field.value.filter(
      range => getRangeKey(range) !== getRangeKey(omittedRange),
    );
  }

  function addRange(range: BlockedDates): void {
    field.onChange(
      [...omitRange(range), range].sort((first, second) =>
        getRangeKey(first).localeCompare(getRangeKey(second)),
      ),
    );
    setIsDialogOpen(false);
  }

  return (
    <Card
      title={t('items.fields.blockedRanges')}
      action={
        <Button
          variant="text"
          compact
          icon="add"
          title={t('items.blockedDates.add')}
          onPress={() => setIsDialogOpen(true)}
        />
      }>
      {field.value.map(range => (
        <BorderedRow
          key={getRangeKey(range)}
          icon="event-busy"
          title={formatPeriod(range)}
          subtitle={t('common.calendar.dayCount', {
            count: countDays(range.startDate, range.endDate),
          })}
          trailing={
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('items.blockedDates.remove', {
                period: formatPeriod(range),
              })}
              onPress={() => field.onChange(omitRange(range))}
            />
          }
        />
      ))}
      <FieldMessage
        error={fieldState.error?.message}
        hint={t('items.blockedDates.hint')}
      />
      {isDialogOpen && (
        <BlockedDatesDialog
          groupId={groupId}
          onAdd={addRange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

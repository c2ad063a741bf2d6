import type {BlockedDates} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroupToday} from '../../../hooks/useItems';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {DateRangePicker} from '../../common/DateRangePicker';
import {Dialog} from '../../common/Dialog';
import {QueryState} from '../../common/QueryState';

interface BlockedDatesDialogProps {
  groupId: string;
  onAdd: (dates: BlockedDates) => void;
  onClose: () => void;
}

export function BlockedDatesDialog({
  groupId,
  onAdd,
  onClose,
}: BlockedDatesDialogProps): ReactElement {
  const {t} = useTranslation();
  const todayQuery = useGroupToday(groupId);
  const [dates, setDates] = useState<BlockedDates | null>(null);
  return (
    <Dialog
      title={t('items.blockedDates.add')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            title={t('common.add')}
            disabled={dates === null}
            onPress={() => dates && onAdd(dates)}
          />
        </ButtonRow>
      }>
      <QueryState query={todayQuery} compact>
        {today => (
          <DateRangePicker
            today={today}
            minDate={today}
            value={dates}
            onChange={setDates}
          />
        )}
      </QueryState>
    </Dialog>
  );
}

import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_INCREMENT = 50;

interface RowListCardProps<Row> {
  title: string;
  rows: Row[];
  /** Exceeds rows.length when the server listed only the leading rows. */
  totalCount?: number;
  /** Must set the element's key. */
  renderRow: (row: Row, index: number) => ReactElement;
  action?: ReactNode;
  /** Rendered above the rows. */
  children?: ReactNode;
}

/** Renders nothing when rows is empty. */
export function RowListCard<Row>({
  title,
  rows,
  totalCount = rows.length,
  renderRow,
  action,
  children,
}: RowListCardProps<Row>): ReactElement | null {
  const {t} = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const visibleRows = rows.slice(0, rowLimit);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={title} action={action}>
      {children}
      {visibleRows.map(renderRow)}
      {totalCount > visibleRows.length && (
        <Text color="secondaryText" centered>
          {t('imports.moreRows', {count: totalCount - visibleRows.length})}
        </Text>
      )}
      {rows.length > rowLimit && (
        <Button
          variant="text"
          compact
          title={t('common.showMore')}
          onPress={() => setRowLimit(rowLimit + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}

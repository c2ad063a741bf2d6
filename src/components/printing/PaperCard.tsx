import {PAPER_SIZES, type PaperSize} from '@lendcrate/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../common/Card';
import {SegmentedControl} from '../common/SegmentedControl';
import {Text} from '../common/Text';

interface PaperCardProps {
  paperSize: PaperSize;
  description: string;
  onChange: (paperSize: PaperSize) => void;
  children?: ReactNode;
}

export function PaperCard({
  paperSize,
  description,
  onChange,
  children,
}: PaperCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('cards.print.paper')}>
      <SegmentedControl
        label={t('cards.print.paperSize')}
        options={PAPER_SIZES.map(value => ({
          value,
          label: t(`cards.print.paperSizes.${value}`),
        }))}
        value={paperSize}
        onChange={onChange}
      />
      <Text color="secondaryText">{description}</Text>
      {children}
    </Card>
  );
}

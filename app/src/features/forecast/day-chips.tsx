import { listDates, type LocalDate } from '@kitesurf/domain/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { ChoiceChips } from '../../ui/chips';

export function DayChips({
  today,
  value,
  onChange,
}: {
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      scrolls
      label={t('time.day')}
      options={listDates(today, 7)}
      value={value}
      getLabel={(date) => (date === today ? t('time.today') : formatDate(date, 'weekday'))}
      onChange={onChange}
    />
  );
}

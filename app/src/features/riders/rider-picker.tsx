import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { usePagedQuery } from '../../api/queries';
import { Chip, ChipRow } from '../../ui/chips';
import { SearchInput } from '../../ui/input';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-views';
import { Text } from '../../ui/text';
import { describeRider, RiderRow } from './rider-row';

const SUGGESTION_COUNT = 8;

export interface PickedRider {
  id: string;
  name: string;
}

interface RiderPickerProps {
  selected: PickedRider[];
  excludedIds?: string[];
  onChange: (riders: PickedRider[]) => void;
}

/** Offers connections first, then riders of the same city, or anyone who matches the search. */
export function RiderPicker({ selected, excludedIds = [], onChange }: RiderPickerProps): ReactNode {
  const { t } = useTranslation();
  const { city } = useMe();
  const [searchText, setSearchText] = useState('');
  const connections = usePagedQuery(
    '/connections',
    { query: { q: searchText } },
    { keepsPreviousItems: true },
  );
  const matches = usePagedQuery(
    '/riders',
    { query: { q: searchText, cityId: searchText ? undefined : city.id, limit: SUGGESTION_COUNT } },
    { keepsPreviousItems: true },
  );

  const connected = connections.data?.filter((rider) => rider.connection === 'connected') ?? [];
  const others =
    matches.data?.filter((rider) => !connected.some(({ id }) => id === rider.id)) ?? [];
  const options = [...connected, ...others].filter(({ id }) => !excludedIds.includes(id));
  const isSelected = (id: string): boolean => selected.some((rider) => rider.id === id);
  const toggleRider = ({ id, name }: PickedRider): void =>
    onChange(
      isSelected(id) ? selected.filter((rider) => rider.id !== id) : [...selected, { id, name }],
    );

  return (
    <Column gap={4}>
      <SearchInput label={t('riders.search')} onSearch={setSearchText} />
      <ChipRow>
        {selected.map((rider) => (
          <Chip
            key={rider.id}
            isSelected
            icon="close"
            label={rider.name}
            onPress={() => toggleRider(rider)}
          />
        ))}
      </ChipRow>
      {options.map((rider) => (
        <RiderRow
          key={rider.id}
          rider={rider}
          detail={describeRider(rider)}
          isChecked={isSelected(rider.id)}
          onPress={() => toggleRider(rider)}
        />
      ))}
      {options.length === 0 && (
        <QueryView query={matches}>
          {() => <Text variant="detail">{t('riders.noMatchesHint')}</Text>}
        </QueryView>
      )}
    </Column>
  );
}

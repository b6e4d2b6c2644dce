import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { usePagedQuery, type Origin } from '../../api/queries';
import { formatDistance } from '../../i18n/format';
import { SearchInput } from '../../ui/input';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-views';
import { Text } from '../../ui/text';
import { Picture } from '../media/picture';

interface SpotPickerProps {
  origin: Origin;
  /** Makes the rows checkboxes. */
  selectedIds?: string[];
  onSelect: (spot: Schema<'Spot'>) => void;
}

export function SpotPicker({ origin, selectedIds, onSelect }: SpotPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    '/spots',
    { query: { q: searchText } },
    { origin, keepsPreviousItems: true },
  );
  return (
    <>
      <SearchInput label={t('spots.search')} onSearch={setSearchText} />
      <QueryView query={query}>
        {(spots) =>
          spots.map((spot) => (
            <ListRow
              key={spot.id}
              title={spot.name}
              detail={formatDistance(spot.distanceKm)}
              leading={<Picture id={spot.id} photoId={spot.photoId} size={44} />}
              isChecked={selectedIds?.includes(spot.id)}
              onPress={() => onSelect(spot)}
            />
          ))
        }
      </QueryView>
      {query.data?.length === 0 && <Text tone="muted">{t('spots.noMatchesHint')}</Text>}
    </>
  );
}

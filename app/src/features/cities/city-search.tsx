import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Schema } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import type { FieldBinding } from '../../forms/fields';
import { joinDetails } from '../../i18n/format';
import { PickerField, SearchInput } from '../../ui/input';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-views';
import { closeSheet, openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

type City = Schema<'City'>;

export function CityRow({
  city,
  remark,
  onPress,
}: {
  city: City;
  remark?: string;
  onPress: (city: City) => void;
}): ReactNode {
  return (
    <ListRow
      icon="pin"
      title={city.name}
      detail={joinDetails(remark, city.region, city.country)}
      onPress={() => onPress(city)}
    />
  );
}

interface CitySearchProps {
  onSelect: (city: City) => void;
  /** Shown until the rider types. */
  shortcuts?: ReactNode;
}

function CitySearch({ onSelect, shortcuts }: CitySearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    '/cities',
    { query: { q: searchText } },
    { enabled: searchText !== '', keepsPreviousItems: true },
  );
  function selectCity(city: City): void {
    closeSheet();
    onSelect(city);
  }
  return (
    <>
      <SearchInput autoFocus label={t('cities.search')} onSearch={setSearchText} />
      {searchText ? (
        <QueryView query={query}>
          {(cities) =>
            cities.map((city) => <CityRow key={city.id} city={city} onPress={selectCity} />)
          }
        </QueryView>
      ) : (
        shortcuts
      )}
      {searchText !== '' && query.data?.length === 0 && (
        <Text tone="muted">{t('cities.noMatches')}</Text>
      )}
    </>
  );
}

export function openCitySearch(props: CitySearchProps): void {
  openSheet({ title: t('cities.choose'), content: <CitySearch {...props} />, isTall: true });
}

export function CityField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output> & { label: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const city = field.value as City | null;
  return (
    <PickerField
      icon="pin"
      label={label}
      value={city?.name}
      error={fieldState.error?.message}
      onPress={() => openCitySearch({ onSelect: field.onChange })}
    />
  );
}

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { PAGE_MARGIN, RADII, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const tone = isSelected ? 'page' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap={4}
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.ink : colors.card,
            borderColor: isSelected ? colors.ink : colors.line,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ChipRowProps {
  label?: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls to the edges of its page or card, instead of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', scrolls, children }: ChipRowProps): ReactNode {
  const row = (
    <Row role={role} aria-label={label} wraps={!scrolls} style={styles.row}>
      {children}
    </Row>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {row}
    </ScrollView>
  );
}

export interface ChoiceOptions<Option> {
  label: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

interface ChoiceChipsProps<Option> extends ChoiceOptions<Option> {
  value: Option | null | undefined;
  scrolls?: boolean;
  getIcon?: (option: Option) => IconName;
  onChange: (option: Option) => void;
  /** Makes the choice optional: pressing the selected chip clears it. */
  onClear?: () => void;
}

export function ChoiceChips<Option extends string | number>({
  label,
  options,
  value,
  scrolls,
  getLabel,
  getIcon,
  onChange,
  onClear,
}: ChoiceChipsProps<Option>): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label} scrolls={scrolls}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          icon={getIcon?.(option)}
          isSelected={option === value}
          onPress={() => (option === value && onClear ? onClear() : onChange(option))}
        />
      ))}
    </ChipRow>
  );
}

interface FilterChipsProps<Option> extends Omit<ChoiceOptions<Option>, 'label'> {
  value: Option | undefined;
  onChange: (option: Option | undefined) => void;
}

/** At most one option, as chips that share a `ChipRow` with other filters. */
export function FilterChips<Option extends string>({
  options,
  value,
  getLabel,
  onChange,
}: FilterChipsProps<Option>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option}
      role="checkbox"
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option === value ? undefined : option)}
    />
  ));
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

const styles = StyleSheet.create({
  target: { maxWidth: 280 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
  row: { rowGap: 0 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  scrollerContent: { paddingHorizontal: PAGE_MARGIN },
});

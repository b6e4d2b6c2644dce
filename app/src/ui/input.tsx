import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, TextInput, View, type TextInputProps } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text, TEXT_STYLES } from './text';
import { FIXED_COLORS, MIN_TARGET_SIZE, RADII, useColors } from './theme';
import { Touchable } from './touchable';

const SEARCH_DELAY_MS = 250;

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...props}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        {
          color: colors.ink,
          backgroundColor: colors.card,
          borderColor: isInvalid ? colors.danger : colors.outline,
        },
        style,
      ]}
    />
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap={4}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="detail" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Column>
  );
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  value,
  icon,
  onPress,
  ...field
}: Omit<FieldProps, 'children'> & {
  value: string | undefined;
  icon: IconName;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const text = value ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: field.error ? colors.danger : colors.outline,
          },
        ]}
      >
        <Row>
          <Icon name={icon} tone="action" />
          <Text tone={value ? 'ink' : 'muted'} grows>
            {text}
          </Text>
          <Icon name="expand" tone="muted" />
        </Row>
      </Touchable>
    </Field>
  );
}

/** Holds its own text, so that a keystroke re-renders nothing else. */
export function SearchInput({
  label,
  autoFocus,
  onSearch,
}: {
  label: string;
  autoFocus?: boolean;
  onSearch: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }
  return (
    <View style={styles.search}>
      <Input
        label={label}
        placeholder={label}
        value={text}
        maxLength={80}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        style={[styles.searchInput, { borderColor: colors.line }]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" tone="muted" />
      </View>
      {text ? (
        <View style={styles.clearButton}>
          <IconButton icon="close" label={t('common.clear')} onPress={() => changeText('')} />
        </View>
      ) : null}
    </View>
  );
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Row gap={12} style={styles.switchRow}>
      <Column grows>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={FIXED_COLORS.white}
        trackColor={{ true: colors.action, false: colors.outline }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.medium,
  },
  // No line height: on iOS it shifts the text of a single-line input.
  text: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
  switchRow: { minHeight: MIN_TARGET_SIZE },
});

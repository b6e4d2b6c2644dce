import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useDevice } from '../api/services';
import type { DateTimeInputProps } from '../device/device';
import { Chip, ChipRow, ChoiceChips, toggleItem, type ChoiceOptions } from '../ui/chips';
import { Field, Input, type InputProps } from '../ui/input';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: FieldBinding<Values, Output> & InputProps & { hint?: string }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
      />
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues, Output, Option extends string>({
  control,
  name,
  isOptional,
  ...choices
}: FieldBinding<Values, Output> & ChoiceOptions<Option> & { isOptional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={choices.label} error={fieldState.error?.message}>
      <ChoiceChips<Option>
        {...choices}
        value={field.value}
        onChange={field.onChange}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output, Option extends string>({
  control,
  name,
  label,
  options,
  getLabel,
}: FieldBinding<Values, Output> & ChoiceOptions<Option>): ReactNode {
  const { field } = useController({ control, name });
  const selected: Option[] = field.value;
  return (
    <Field label={label}>
      <ChipRow label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            isSelected={selected.includes(option)}
            onPress={() => field.onChange(toggleItem(selected, option))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & Omit<DateTimeInputProps, 'value' | 'onChange'>): ReactNode {
  const { DateTimeInput } = useDevice();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={inputProps.label} error={fieldState.error?.message}>
      <DateTimeInput {...inputProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

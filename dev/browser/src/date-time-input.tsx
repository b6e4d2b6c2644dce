import type { DateTimeInputProps } from '@kitesurf/app/device/device';
import { RADII, useColors } from '@kitesurf/app/ui/theme';
import type { ReactNode } from 'react';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minDate,
  maxDate = '9999-12-31',
  onChange,
}: DateTimeInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minDate}
      max={maxDate}
      required
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: '0 10px',
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.medium,
        background: colors.card,
        color: colors.ink,
        font: '15px Inter_400Regular',
      }}
    />
  );
}

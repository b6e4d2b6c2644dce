import { parseDecimal } from '@kitesurf/domain/typed-number';

// Each reader returns undefined for an absent column, so that an update keeps the stored value.
// Text that does not parse is passed on unchanged, for the domain schema to reject.

type Cell = string | undefined;

export function readName(cell: Cell): string | undefined {
  return cell?.replace(/\s+/g, ' ');
}

export function readOptional(cell: Cell): string | null | undefined {
  return cell === '' ? null : cell;
}

export function readNumber(cell: Cell): number | string | null | undefined {
  return cell ? (parseDecimal(cell) ?? cell) : readOptional(cell);
}

export function readList(cell: Cell): string[] | undefined {
  if (cell === undefined) return undefined;
  return [
    ...new Set(
      cell
        .split('|')
        .map((item) => item.trim())
        .filter(Boolean),
    ),
  ];
}

export function overlayDefined(
  base: object,
  changes: Record<string, unknown>,
): Record<string, unknown> {
  return {
    ...base,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
}

/** Parses `72,5` and `72.5` alike. Returns null for anything else, thousands separators included. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace('−', '-').replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

// Money has at most two decimals, so a separator before three digits always groups thousands.
const PRICE_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d{1,2}))?$/,
];

/** Parses reais in Brazilian or English notation. Returns null if `text` is neither. */
export function parsePriceCentavos(text: string): number | null {
  const amount = text.replace(/^\s*R\$/i, '').trim();
  for (const pattern of PRICE_PATTERNS) {
    const [, reais, centavos = ''] = pattern.exec(amount) ?? [];
    if (reais) return Number(reais.replace(/\D/g, '') + centavos.padEnd(2, '0'));
  }
  return null;
}

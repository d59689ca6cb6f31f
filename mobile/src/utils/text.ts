import { i18n } from '@/i18n';

const MAX_UNABBREVIATED_NAME_LENGTH = 20;

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the initials of the first and last word, or the first symbol of a name without letters. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first, ...rest] = initials;
  if (first === undefined) return Array.from(name.trim())[0] ?? '';
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** "M. D. Gherardesca" for a name that would be truncated in a narrow cell. */
export function abbreviateLongName(name: string): string {
  if (name.length <= MAX_UNABBREVIATED_NAME_LENGTH) return name;
  return name.replace(/(\p{L})\S+ /gu, '$1. ');
}

function normalizeForSearch(text: string): string {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      // The iOS keyboard types a typographic apostrophe.
      .replace(/’/g, "'")
      .toLowerCase()
  );
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/**
 * "Anna, Bruno e Carla". A list longer than `maxItemCount` ends in a count: "Anna, Bruno e altri 5".
 * Hermes has no Intl.ListFormat.
 */
export function formatList(items: readonly string[], maxItemCount = items.length): string {
  const namedCount = maxItemCount - 1;
  const parts =
    items.length > maxItemCount
      ? [
          ...items.slice(0, namedCount),
          i18n.t('common.list.remainder', { count: items.length - namedCount }),
        ]
      : items;
  const last = parts.at(-1) ?? '';
  if (parts.length <= 1) return last;
  return i18n.t('common.list.pair', { head: parts.slice(0, -1).join(', '), last });
}

/** "4°" */
export function formatOrdinal(position: number): string {
  return `${position}°`;
}

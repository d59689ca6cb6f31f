export const INVITE_CODE_LENGTH = 6;

const EMBEDDED_CODE_PATTERN = /(?:join\/|codice(?: di invito)?(?: è)?[:\s]+)([a-z0-9]{6})\b/i;

/** Returns the complete or partial invite code in what was typed or pasted. */
export function extractInviteCode(text: string): string {
  return (EMBEDDED_CODE_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}

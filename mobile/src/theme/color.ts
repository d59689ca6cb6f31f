/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseHexColor(hexColor: string): [number, number, number] {
  const parseChannel = (offset: number): number => parseInt(hexColor.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** A single word, such as a player's name, ends in an ellipsis instead of breaking. */
export function getNameLineLimit(name: string, maxLineCount: number): number {
  return name.includes(' ') ? maxLineCount : 1;
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}

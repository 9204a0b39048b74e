/** A name folded so that case, spacing and character width do not matter. */
export function searchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

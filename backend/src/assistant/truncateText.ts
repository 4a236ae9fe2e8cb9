/** Cuts between code points, because an endpoint may reject half a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

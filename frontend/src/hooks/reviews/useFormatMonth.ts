import { useFormatters } from '../common/useFormatters';

/** Returns the function that formats '2026-11' as "Nov 2026". */
export function useFormatMonth(): (month: string) => string {
  const { formatDate } = useFormatters();
  return (month) => formatDate(`${month}-01`, { month: 'short', year: 'numeric' });
}

/** `formatCount(1, 'day')` is "1 day" and `formatCount(2, 'day')` is "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

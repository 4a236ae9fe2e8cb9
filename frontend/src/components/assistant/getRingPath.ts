/** Returns the SVG path of a clockwise circle that starts at the top. */
export function getRingPath(center: number, radius: number): string {
  const halfCircle = `a ${radius} ${radius} 0 0 1 0`;
  return `M ${center} ${center - radius} ${halfCircle} ${2 * radius} ${halfCircle} ${-2 * radius}`;
}

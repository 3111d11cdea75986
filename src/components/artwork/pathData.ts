/** Appends the reflection of `path` about x = 0. `path` holds `x,y` pairs only, and no arcs. */
export function mirrorPath(path: string): string {
  return `${path} ${path.replace(/(-?[\d.]+),/g, (_, x: string) => `${-Number(x)},`)}`;
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${centerX - radius},${centerY} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0 Z`;
}

export function createRoundedRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius},${radius} 0 0 1`;
  return `M${x + radius},${y} H${x + width - radius} ${arc} ${radius},${radius}
    V${y + height - radius} ${arc} ${-radius},${radius} H${x + radius} ${arc} ${-radius},${-radius}
    V${y + radius} ${arc} ${radius},${-radius} Z`;
}

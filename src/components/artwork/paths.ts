/** Builders of SVG path data. Angles are in degrees, clockwise from 12 o'clock. */

export type Point = readonly [x: number, y: number];

function formatPolarPoint([x, y]: Point, radius: number, angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${(x + radius * Math.sin(radians)).toFixed(2)} ${(y - radius * Math.cos(radians)).toFixed(2)}`;
}

export function createAngles(firstAngle: number, angleStep: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => firstAngle + index * angleStep);
}

export function createRaysPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  angles: number[],
): string {
  return angles
    .map(
      (angle) =>
        `M${formatPolarPoint(center, innerRadius, angle)}L${formatPolarPoint(center, outerRadius, angle)}`,
    )
    .join('');
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A crescent of the circle at `center` that is open towards the upper right. */
export function createCrescentPath(center: Point, radius: number): string {
  const start = formatPolarPoint(center, radius, -8);
  const end = formatPolarPoint(center, radius, 98);
  const innerRadius = 0.82 * radius;
  return `M${start}A${radius} ${radius} 0 1 0 ${end}A${innerRadius} ${innerRadius} 0 0 1 ${start}Z`;
}

/** A water drop whose round base is the circle at `center`. */
export function createDropPath([x, y]: Point, radius: number): string {
  const tipY = y - 2 * radius;
  const upperY = y - 1.35 * radius;
  const lowerY = y - 0.75 * radius;
  return [
    `M${x} ${tipY}C${x + 0.4 * radius} ${upperY} ${x + radius} ${lowerY} ${x + radius} ${y}`,
    `A${radius} ${radius} 0 0 1 ${x - radius} ${y}`,
    `C${x - radius} ${lowerY} ${x - 0.4 * radius} ${upperY} ${x} ${tipY}Z`,
  ].join('');
}

/** A four-pointed star with concave sides. */
export function createStarPath([x, y]: Point, radius: number): string {
  const curve = `Q${x} ${y} `;
  return `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
}

export type Point = { x: number; y: number };

type Segment = { start: Point; end: Point; angle: number };

/** Returns the point at `distance` from `origin`, `angle` degrees clockwise from the x axis. */
export function offsetPoint(origin: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: origin.x + distance * Math.cos(radians), y: origin.y + distance * Math.sin(radians) };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Parses `points`, given in the SVG polyline syntax `x,y x,y`. */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
}

/** Splits the polyline `points` into consecutive segments. */
export function parseSegments(points: string): Segment[] {
  const vertices = parsePoints(points);
  return vertices.flatMap((start, index) => {
    const end = vertices[index + 1];
    if (!end) {
      return [];
    }
    const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
    return [{ start, end, angle }];
  });
}

/** Returns path data for `segments`, with each corner rounded by `cornerRadius`. */
export function buildRoundedPath(segments: Segment[], cornerRadius: number): string {
  const commands = segments.map(({ start, end, angle }, index) => {
    const moveCommand = index === 0 ? `M${formatPoint(start)}` : '';
    const nextSegment = segments[index + 1];
    if (!nextSegment) {
      return `${moveCommand}L${formatPoint(end)}`;
    }
    const curveStart = formatPoint(offsetPoint(end, angle, -cornerRadius));
    const curveEnd = formatPoint(offsetPoint(end, nextSegment.angle, cornerRadius));
    return `${moveCommand}L${curveStart}Q${formatPoint(end)} ${curveEnd}`;
  });
  return commands.join('');
}

/** Returns `count` numbers that begin at `start` and increase by `step`. */
export function buildSequence(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}

/** Returns path data for one line per angle, from `innerRadius` to `outerRadius` around `center`. */
export function buildRadialPath(
  center: Point,
  angles: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  const commands = angles.map(angle => {
    const innerPoint = formatPoint(offsetPoint(center, angle, innerRadius));
    const outerPoint = formatPoint(offsetPoint(center, angle, outerRadius));
    return `M${innerPoint}L${outerPoint}`;
  });
  return commands.join('');
}

/** Returns path data for the clockwise arc from `startAngle` to `endAngle`, in degrees. */
export function buildArcPath(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): string {
  const startPoint = formatPoint(offsetPoint(center, startAngle, radius));
  const endPoint = formatPoint(offsetPoint(center, endAngle, radius));
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M${startPoint}A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
}

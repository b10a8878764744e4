export interface Vector {
  x: number;
  y: number;
}

/** An invertible mapping of the plane. */
export interface Transform {
  apply(point: Vector): Vector;
  invert(point: Vector): Vector;
}

/** Returns the rotation that maps the direction `angleRad` onto the x axis. */
export function createRotation(angleRad: number): Transform {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return {
    apply: ({x, y}) => ({x: x * cos + y * sin, y: y * cos - x * sin}),
    invert: ({x, y}) => ({x: x * cos - y * sin, y: y * cos + x * sin}),
  };
}

export function createTranslation(offset: Vector): Transform {
  return {
    apply: ({x, y}) => ({x: x + offset.x, y: y + offset.y}),
    invert: ({x, y}) => ({x: x - offset.x, y: y - offset.y}),
  };
}

export function createScaling(scale: Vector): Transform {
  return {
    apply: ({x, y}) => ({x: x * scale.x, y: y * scale.y}),
    invert: ({x, y}) => ({x: x / scale.x, y: y / scale.y}),
  };
}

export function composeTransforms(
  first: Transform,
  second: Transform,
): Transform {
  return {
    apply: point => second.apply(first.apply(point)),
    invert: point => first.invert(second.invert(point)),
  };
}

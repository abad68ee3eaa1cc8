// An image id names a drawing function and its arguments: "dot|gas". The
// style refers to images by id, and each is drawn when it is first needed.
import type { ExpressionSpecification } from 'maplibre-gl';

const SEPARATOR = '|';

export type ImageKind =
  | 'arrowHead'
  | 'cityDot'
  | 'dot'
  | 'exit'
  | 'marker'
  | 'notCached'
  | 'oneWayArrow'
  | 'pin'
  | 'position'
  | 'routeLabel'
  | 'shield'
  | 'start';

export function getImageId(kind: ImageKind, ...values: string[]): string {
  return [kind, ...values].join(SEPARATOR);
}

/** An argument that evaluates to null becomes the empty string. */
export function buildImageExpression(
  kind: ImageKind,
  ...values: ExpressionSpecification[]
): ExpressionSpecification {
  return ['concat', kind, ...values.flatMap(value => [SEPARATOR, value])];
}

export function parseImageId(id: string): {
  kind: ImageKind;
  values: string[];
} {
  const [kind, ...values] = id.split(SEPARATOR);
  return { kind: kind as ImageKind, values };
}

// OpenStreetMap splits a street wherever a tag changes, and the pieces are often
// too short for a label. This joins the pieces of each name into long lines.
import { computeTurnAngleDeg, RADIANS_PER_DEGREE } from '@throughline/shared';
import { GEOMETRY_TYPE, type TileFeature, type TilePoint } from './vectorTile';

/** A sharper turn is a corner, or the U-turn at the end of a divided road. */
const MAX_TURN_ANGLE_DEG = 60;

type Line = TilePoint[];

interface Piece {
  feature: TileFeature;
  line: Line;
  length: number;
  isUsed: boolean;
}

/** A piece, with its line in the direction that leaves one of its ends. */
interface Continuation {
  piece: Piece;
  line: Line;
}

/** A joined line has the properties of its longest piece. */
export function stitchLines(features: TileFeature[]): TileFeature[] {
  const otherFeatures: TileFeature[] = [];
  const piecesByLabel = new Map<string, Piece[]>();
  for (const feature of features) {
    const label = getLabelKey(feature);
    if (label === null) {
      otherFeatures.push(feature);
      continue;
    }
    for (const line of feature.geometry) {
      const piece = {
        feature,
        line,
        length: measureLength(line),
        isUsed: false,
      };
      if (piece.length > 0) appendValue(piecesByLabel, label, piece);
    }
  }
  return [
    ...otherFeatures,
    ...[...piecesByLabel.values()].flatMap(stitchPieces),
  ];
}

/** Null for a feature that has no label along a line. */
function getLabelKey({ type, properties }: TileFeature): string | null {
  const { name = '', ref = '' } = properties;
  if (type !== GEOMETRY_TYPE.line || (name === '' && ref === '')) return null;
  return `${name}\n${ref}`;
}

function stitchPieces(pieces: Piece[]): TileFeature[] {
  const continuationsByStart = new Map<string, Continuation[]>();
  for (const piece of pieces) {
    for (const line of [piece.line, piece.line.toReversed()]) {
      appendValue(continuationsByStart, formatPoint(line[0]!), { piece, line });
    }
  }

  const features: TileFeature[] = [];
  for (const piece of pieces.toSorted(
    (first, second) => second.length - first.length
  )) {
    if (piece.isUsed) continue;
    piece.isUsed = true;
    const backward = extendLine(piece.line.toReversed(), continuationsByStart);
    const line = extendLine(backward.toReversed(), continuationsByStart);
    features.push({ ...piece.feature, geometry: [line] });
  }
  return features;
}

/** Appends the straightest unused piece for as long as there is one. */
function extendLine(
  line: Line,
  continuationsByStart: Map<string, Continuation[]>
): Line {
  const points = [...line];
  for (;;) {
    const [next] = (continuationsByStart.get(formatPoint(points.at(-1)!)) ?? [])
      .map(candidate => ({
        ...candidate,
        angleDeg: measureTurnDeg(points, candidate.line),
      }))
      .filter(
        ({ piece, angleDeg }) => !piece.isUsed && angleDeg <= MAX_TURN_ANGLE_DEG
      )
      .sort((first, second) => first.angleDeg - second.angleDeg);
    if (!next) return points;
    next.piece.isUsed = true;
    points.push(...next.line.slice(1));
  }
}

/** Skips repeated points, which rounding to tile units leaves. */
function measureTurnDeg(arriving: Line, leaving: Line): number {
  const joint = leaving[0]!;
  const isElsewhere = ({ x, y }: TilePoint): boolean =>
    x !== joint.x || y !== joint.y;
  return Math.abs(
    computeTurnAngleDeg(
      computeDirectionDeg(arriving.findLast(isElsewhere)!, joint),
      computeDirectionDeg(joint, leaving.find(isElsewhere)!)
    )
  );
}

function computeDirectionDeg(from: TilePoint, to: TilePoint): number {
  return Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;
}

function measureLength(line: Line): number {
  return line
    .slice(1)
    .reduce(
      (sum, { x, y }, index) =>
        sum + Math.hypot(x - line[index]!.x, y - line[index]!.y),
      0
    );
}

function formatPoint({ x, y }: TilePoint): string {
  return `${x},${y}`;
}

function appendValue<Value>(
  map: Map<string, Value[]>,
  key: string,
  value: Value
): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

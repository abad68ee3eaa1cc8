// A seeded source of random numbers.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Uniform in [minimum, maximum). */
  drawUniform(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  /** Normal, with a mean of 0. */
  drawNormal(standardDeviation: number): number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawFraction = (): number => uniformFloat64(generator);
  return {
    drawUniform: (minimum, maximum) =>
      minimum + (maximum - minimum) * drawFraction(),
    drawBoolean: probability => drawFraction() < probability,
    // The Box-Muller transform.
    drawNormal: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - drawFraction())) *
      Math.cos(2 * Math.PI * drawFraction()),
  };
}

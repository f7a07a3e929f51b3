import fc from 'fast-check';
import type { Simulation } from './Simulation';

export interface Command {
  run(simulation: Simulation): unknown;
}

export type WeightedCommand = fc.WeightedArbitrary<Command>;

/** Selects among whatever exists when the command runs. See pickItem. */
export const anyIndex = fc.nat(11);

export function pickItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

/** A counterexample prints each command as a call of `run` with its arguments. */
export function defineCommand<Args extends unknown[]>(
  weight: number,
  run: (simulation: Simulation, ...args: Args) => unknown,
  ...argumentArbitraries: { [K in keyof Args]: fc.Arbitrary<Args[K]> }
): WeightedCommand {
  const arbitrary = fc.tuple<Args>(...argumentArbitraries).map(args => ({
    run: (simulation: Simulation) => run(simulation, ...args),
    [fc.toStringMethod]: () => `\n${run.name}(${args.map(fc.stringify).join(', ')})`,
  }));
  return { weight, arbitrary };
}

export interface Random {
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<T>(options: readonly T[]): T;
}

/** The Park–Miller generator: the same seed always gives the same site. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed) * 104_729 + 7919) % MODULUS;
  const next = () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
  return {
    between: (least, most) => least + next() * (most - least),
    chance: probability => next() < probability,
    pick: options => options[Math.floor(next() * options.length)]!,
  };
}

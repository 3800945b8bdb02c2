/** An action broke a rule. The message is written for the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
}

/** A change that a game or product rule forbids. `message` is shown to the player. */
export class RefusalError extends Error {}

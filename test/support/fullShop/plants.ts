import {
  can,
  formatMoney,
  plainAmount,
  type Actor,
  type Permission,
} from '@pilotlight/domain';

type Right = Permission | ((actor: Actor) => boolean);

/** An amount from this size up is taken to be unique in the shop. Keep everyday amounts below it. */
export const distinctiveCents = 100_000;

const escaped = (text: string) => text.replace(/[^\w\s]/g, '\\$&');

/** Values that occur nowhere else, each with the right that a person needs to be sent it. */
export class Plants {
  private readonly planted: { what: string; pattern: RegExp; right: Right }[] =
    [];

  /** Each is far enough from the others that no sum or difference of two makes a third. */
  cents(what: string, right: Right) {
    const { length } = this.planted;
    return this.note(what, right, 1_234_567 + length * 7919 + length ** 2);
  }

  words(what: string, right: Right) {
    return this.note(what, right, `Planted${this.planted.length}x`);
  }

  /** For a value that the server made, such as a link's token or a total. */
  note<T extends string | number>(what: string, right: Right, value: T): T {
    const spellings = Number.isInteger(value)
      ? [
          `${value}`,
          plainAmount(value as number),
          formatMoney(value as number).slice(1),
        ]
      : [`${value}`];
    const pattern = new RegExp(
      `(?<![\\w.])(${spellings.map(escaped).join('|')})(?!\\w)`,
    );
    this.planted.push({ what, pattern, right });
    return value;
  }

  /** What this text holds that the person may not see. With no person, all that it holds. */
  foundIn(text: string, person?: Actor): string[] {
    const maySee = (right: Right) =>
      person &&
      (typeof right === 'string' ? can(person, right) : right(person));
    return this.planted
      .filter(({ pattern, right }) => !maySee(right) && pattern.test(text))
      .map(({ what }) => what);
  }
}

/** Gives each distinct value a dense index. */
export class Interner<Value> {
  readonly values: Value[] = [];
  private readonly indexByValue = new Map<Value, number>();

  /** @param copyValue Gives the equal value that is kept in place of a new one. */
  constructor(private readonly copyValue = (value: Value): Value => value) {}

  /** The index of `value` in `values`, to which it is appended if it is new. */
  getIndex(value: Value): number {
    let index = this.indexByValue.get(value);
    if (index === undefined) {
      const keptValue = this.copyValue(value);
      index = this.values.push(keptValue) - 1;
      this.indexByValue.set(keptValue, index);
    }
    return index;
  }
}

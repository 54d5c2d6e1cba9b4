/** Gives each distinct value a dense index. */
export class Interner<Value> {
  readonly values: Value[] = [];
  private readonly indexByValue = new Map<Value, number>();

  /** The index of `value` in `values`, to which it is appended if it is new. */
  getIndex(value: Value): number {
    let index = this.indexByValue.get(value);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexByValue.set(value, index);
    }
    return index;
  }
}

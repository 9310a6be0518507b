import type { Cancel } from '@porchlight/contract';

export interface Signal<Value> {
  listen: (listener: (value: Value) => void) => Cancel;
  emit: (value: Value) => void;
}

/** One run of the app on a stand-in phone. Once it is killed, nothing that it set up has effect. */
export class AppProcess {
  private isAlive = true;

  kill(): void {
    this.isAlive = false;
  }

  /** Wraps an action so that it does nothing once the process is killed. */
  whileAlive<Values extends unknown[]>(
    action: (...values: Values) => unknown,
  ): (...values: Values) => void {
    return (...values) => {
      if (this.isAlive) action(...values);
    };
  }

  /** Something that the phone tells the running app. */
  signal<Value>(): Signal<Value> {
    const listeners = new Set<(value: Value) => void>();
    return {
      listen: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      emit: this.whileAlive((value: Value) =>
        [...listeners].forEach((listener) => listener(value)),
      ),
    };
  }
}

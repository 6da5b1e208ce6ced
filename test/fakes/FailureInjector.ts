/**
 * Makes chosen operations of a fake throw. An operation is a SQL statement, or a method name
 * followed by its arguments, such as `moveFile file:///cache/a.mp4 videos/a.mp4`.
 */
export class FailureInjector {
  /** Operations since construction or the last `reset`. */
  operationCount = 0;
  private rules: ((operation: string, operationIndex: number) => boolean)[] = [];

  failOnce(pattern: RegExp): void {
    let hasFailed = false;
    this.rules.push((operation) => {
      if (hasFailed) return false;
      hasFailed = pattern.test(operation);
      return hasFailed;
    });
  }

  failAlways(pattern: RegExp): void {
    this.rules.push((operation) => pattern.test(operation));
  }

  /** Fails one operation. `stepIndex` 0 is the next one. */
  failAtStep(stepIndex: number): void {
    const failingIndex = this.operationCount + stepIndex;
    this.rules.push((_, operationIndex) => operationIndex === failingIndex);
  }

  /** Fails every operation from `stepIndex` on, as if the process were killed there. */
  failFromStep(stepIndex: number): void {
    const firstFailingIndex = this.operationCount + stepIndex;
    this.rules.push((_, operationIndex) => operationIndex >= firstFailingIndex);
  }

  reset(): void {
    this.rules = [];
    this.operationCount = 0;
  }

  /** A fake calls this before each operation takes effect. */
  checkOperation(operation: string): void {
    const operationIndex = this.operationCount++;
    if (this.rules.some((rule) => rule(operation, operationIndex))) {
      throw new Error(
        `Injected failure at operation ${operationIndex}: ${operation.slice(0, 120)}`,
      );
    }
  }
}

interface PendingCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

interface BatchLimits {
  maxSize: number;
  /** With 1, the default, batches run in call order. */
  maxConcurrency?: number;
}

/**
 * Calls that arrive while `maxConcurrency` batches are running form the next one, so an idle
 * server adds no delay and a busy one makes few round trips.
 * `runBatch` returns a function that looks up the output for each input.
 */
export function createBatcher<Input, Output>(
  { maxSize, maxConcurrency = 1 }: BatchLimits,
  runBatch: (inputs: Input[]) => Promise<(input: Input, index: number) => Output>,
): (input: Input) => Promise<Output> {
  const queue: PendingCall<Input, Output>[] = [];
  let runningCount = 0;

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const calls = queue.splice(0, maxSize);
      try {
        const getOutput = await runBatch(calls.map((call) => call.input));
        calls.forEach((call, index) => call.resolve(getOutput(call.input, index)));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    runningCount -= 1;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (runningCount >= maxConcurrency) return;
      runningCount += 1;
      // Deferred, so that the calls of one event loop turn share a batch.
      setImmediate(() => void drainQueue());
    });
}

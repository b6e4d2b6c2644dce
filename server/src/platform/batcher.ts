interface PendingCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs one batch at a time, in call order. Calls that arrive during a batch form the next one,
 * so an idle server adds no delay and a busy one makes few round trips.
 * `runBatch` returns a function that looks up the output for each input.
 */
export function createBatcher<Input, Output>(
  maxBatchSize: number,
  runBatch: (inputs: Input[]) => Promise<(input: Input) => Output>,
): (input: Input) => Promise<Output> {
  const queue: PendingCall<Input, Output>[] = [];
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      const calls = queue.splice(0, maxBatchSize);
      try {
        const getOutput = await runBatch(calls.map((call) => call.input));
        for (const call of calls) call.resolve(getOutput(call.input));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isRunning) void drainQueue();
    });
}

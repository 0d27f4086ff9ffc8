/** Runs `work` now and then at intervals, never twice at once. Stopping waits for a round in progress. */
export function repeat(
  everyMs: number,
  work: () => Promise<unknown>,
  onFailure: (error: unknown) => void,
): () => Promise<unknown> {
  let round: Promise<unknown> | undefined;
  const run = (): void =>
    void (round ??= work()
      .catch(onFailure)
      .finally(() => (round = undefined)));
  const timer = setInterval(run, everyMs).unref();
  run();
  return async () => {
    clearInterval(timer);
    await round;
  };
}

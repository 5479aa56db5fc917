import { useRef, useState } from 'react';

interface Submission {
  busy: boolean;
  error: unknown;
  /** Does nothing while an earlier one runs, as when Enter is pressed twice. */
  run(work: () => Promise<unknown>): void;
  clear(): void;
}

/** A form's request on the signed-out screens, which have no query cache. */
export function useSubmission(): Submission {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);
  return {
    busy: state.busy,
    error: state.error,
    run(work) {
      if (running.current) return;
      running.current = true;
      setState({ busy: true });
      work()
        .then(
          () => setState({ busy: false }),
          (error: unknown) => setState({ busy: false, error }),
        )
        .finally(() => (running.current = false));
    },
    clear: () => setState(({ busy }) => ({ busy })),
  };
}

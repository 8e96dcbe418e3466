interface FrameRequest {
  /** Calls the callback before the next frame, once however often this is called. */
  schedule(): void;
  cancel(): void;
}

export function createFrameRequest(onFrame: () => void): FrameRequest {
  let requestId: number | null = null;
  return {
    schedule() {
      requestId ??= requestAnimationFrame(() => {
        requestId = null;
        onFrame();
      });
    },
    cancel() {
      if (requestId !== null) cancelAnimationFrame(requestId);
      requestId = null;
    },
  };
}

import type { Progress, Steps } from '@/lib/rules/queue';

/** Lets the screen draw and take input in the middle of long work. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

const SLICE_MS = 20;

export async function inSlices<T>(steps: Steps<T>, onProgress?: Progress): Promise<T> {
  for (let sliceStart = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart < SLICE_MS) continue;
    onProgress?.(step.value);
    await yieldToScreen();
    sliceStart = performance.now();
  }
}

import type { WorkerCalls } from './sqlite.worker';

interface Reply {
  id: number;
  result?: unknown;
  failure?: string;
}

// The browser gives synchronous file access to workers only.
const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
  type: 'module',
});
const waiting = new Map<number, (reply: Reply) => void>();
let lastId = 0;

worker.onmessage = ({ data }: MessageEvent<Reply>) => {
  waiting.get(data.id)?.(data);
  waiting.delete(data.id);
};

export async function callWorker<Name extends keyof WorkerCalls>(
  name: Name,
  ...args: Parameters<WorkerCalls[Name]>
) {
  const id = ++lastId;
  const { result, failure } = await new Promise<Reply>(resolve => {
    waiting.set(id, resolve);
    worker.postMessage({ id, name, args });
  });
  if (failure !== undefined) {
    throw new Error(failure);
  }
  return result as Awaited<ReturnType<WorkerCalls[Name]>>;
}

import type { AxiosAdapter } from 'axios';

export function createMemoryBackend(_getNow: () => number): { adapter: AxiosAdapter } {
  return { adapter: () => Promise.reject(new Error('Network Error')) };
}

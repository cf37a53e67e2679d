import type { Page } from '@playwright/test';

/**
 * Runs `work` while the preview's SQL statements that contain `sqlPart` fail, or wait until it ends.
 * The preview sends each statement to its SQLite worker as a message.
 */
export async function runWithStorageFault(
  page: Page,
  fault: 'error' | 'delay',
  sqlPart: string,
  work: () => Promise<void>,
) {
  const removeFault = await page.evaluateHandle(
    (options) => {
      const { postMessage } = Worker.prototype;
      const delayedPosts: (() => void)[] = [];
      Worker.prototype.postMessage = function (message) {
        if (!message.data?.source?.includes(options.sqlPart)) {
          postMessage.call(this, message);
        } else if (options.fault === 'error') {
          postMessage.call(this, { ...message, data: { ...message.data, source: 'INVALID SQL' } });
        } else {
          delayedPosts.push(() => postMessage.call(this, message));
        }
      };
      return () => {
        Worker.prototype.postMessage = postMessage;
        delayedPosts.forEach((sendMessage) => sendMessage());
      };
    },
    { fault, sqlPart },
  );
  await work();
  await removeFault.evaluate((restoreWorker) => restoreWorker());
}

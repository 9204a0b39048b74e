let pendingCount = 0;

/** Lets a browser test wait for the app's storage operations before it relaunches the app. */
export const storageActivity = {
  isIdle: (): boolean => pendingCount === 0,

  trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingCount++;
    return operation.finally(() => pendingCount--);
  },
};

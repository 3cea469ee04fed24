/** A new project's Cloud Run quota can refuse a function with more than 10 instances. */
export const DEFAULT_RUNTIME_OPTIONS = { memory: '512MiB', timeoutSeconds: 30, maxInstances: 10 };

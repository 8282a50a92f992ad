/** A failure that the developer can fix. Its message is one line and says how. */
export class StartupError extends Error {}

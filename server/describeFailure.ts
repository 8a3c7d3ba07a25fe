/** What may be logged about `error`. Its message is left out, because a failed query's quotes its parameters. */
export function describeFailure(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const { code } = (error.cause ?? error) as { code?: unknown };
  return { name: error.name, code, stack: error.stack?.replace(error.message, '') };
}

/** Outermost first. A refused connection has a code and no message. */
function reasons(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const code = 'code' in error ? String(error.code) : error.name;
  return [error.message || code, ...reasons(error.cause)];
}

/** Runs what the operator asked for; a failure ends the process with its reason and no trace. */
export async function runCommand(command: () => Promise<void>) {
  try {
    await command();
  } catch (error) {
    console.error(reasons(error).join(': '));
    process.exit(1);
  }
}

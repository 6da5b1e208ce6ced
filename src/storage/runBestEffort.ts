/**
 * Runs clean-up or recovery whose failure must not fail its caller, because the user's data is
 * intact either way. A failure is logged as "Failed to `description`".
 */
export async function runBestEffort(
  description: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
  }
}

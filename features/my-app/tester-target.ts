/** The tester count to aim for: with exactly the required 12, one dropout restarts the 14 days. */
export const TARGET_TESTER_COUNT = 16;

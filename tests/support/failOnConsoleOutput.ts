import { format } from 'node:util';

/** RNEUI reads this deprecated React Native export when it is imported. */
const ALLOWED_MESSAGE = /^ImageBackground is deprecated/;

const unexpectedCalls: Error[] = [];

// The calls are collected, because React or the app could catch an error thrown at the call site.
// A test that expects output replaces the method with `jest.spyOn(...).mockImplementation()`.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    const message = format(...values);
    if (ALLOWED_MESSAGE.test(message)) return;
    unexpectedCalls.push(new Error(`Unexpected console.${method}: ${message}`));
  };
}

function assertNoConsoleOutput() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);

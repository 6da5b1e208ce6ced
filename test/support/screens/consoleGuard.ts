import { format } from 'node:util';

let messages: string[] = [];
let expectedLogPattern: RegExp | null = null;

/** Exempts matching messages. Any other console warning or error fails the running test. */
export function allowConsoleMessages(pattern: RegExp) {
  expectedLogPattern = pattern;
}

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

beforeEach(() => {
  messages = [];
  expectedLogPattern = null;
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(messages.filter((message) => !expectedLogPattern?.test(message))).toEqual([]);
});

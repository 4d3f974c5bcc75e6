import type {
  BrowserPhone,
  BrowserPhoneOptions,
} from '../../test/support/browser/browserPhone';

export interface ScenarioPhone extends BrowserPhone {
  /** Saves the current screen in every scheme and width, and checks its accessibility. */
  capture(name: string): Promise<void>;
}

interface ScenarioPhoneOptions extends BrowserPhoneOptions {
  /** Matches the console output of a failure that the scenario causes. */
  expectedConsolePattern?: RegExp;
}

export type OpenPhone = (
  options?: ScenarioPhoneOptions,
) => Promise<ScenarioPhone>;

/** Arranges its own data, then drives a phone and captures one or more screens. */
export type Scenario = (openPhone: OpenPhone) => Promise<void>;

/** The default export of each file in `scenarios/`, keyed by scenario name. */
export type Scenarios = Record<string, Scenario>;

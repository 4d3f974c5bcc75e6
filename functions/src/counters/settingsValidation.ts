import type {CounterSettings} from '../../../lib/Domain/counter';
import {
  findSettingsProblems,
  type SettingsProblem,
} from '../../../lib/Domain/counterSettings';
import {createFieldError} from '../core/errors';

const PROBLEM_MESSAGES: Record<SettingsProblem['code'], string> = {
  below_min: 'must not be less than min',
  out_of_bounds: 'must be from min to max',
  in_past: 'must be in the future unless recurrence is set',
  in_future: 'must not be after tomorrow in UTC',
};

export function requireValidSettings(
  settings: CounterSettings,
  previous: CounterSettings | null,
  nowMs: number,
): void {
  const [problem] = findSettingsProblems(settings, previous, nowMs);
  if (problem) {
    throw createFieldError(problem.field, PROBLEM_MESSAGES[problem.code]);
  }
}

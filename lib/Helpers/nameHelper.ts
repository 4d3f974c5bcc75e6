import {findNameProblem, normalizeName} from '../Domain/names';

/** Returns the field error for a typed name, or null if it is valid. */
export function getNameError(text: string, maxLength: number): string | null {
  const problem = findNameProblem(normalizeName(text), maxLength);
  const messages = {
    blank: 'Enter a name',
    too_long: `Use ${maxLength} characters or fewer`,
    control_character: 'Remove line breaks and hidden characters',
  };
  return problem && messages[problem];
}

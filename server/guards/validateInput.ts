import { ValidationError, type Schema, type ValidateOptions } from 'yup';
import { ApiError } from '../apiError';

const MAX_REPORTED_ERROR_COUNT = 5;

/** Replaces the two yup messages that quote the input. */
function describeValidationError({ type, path, message }: ValidationError): string {
  const subject = path || 'The body';
  if (type === 'typeError') return `${subject} has the wrong type`;
  if (type === 'exact') return `${subject} has an unknown field`;
  return message;
}

export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  options?: ValidateOptions,
): Value {
  try {
    return schema.validateSync(input, { ...options, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const messages = error.inner.slice(0, MAX_REPORTED_ERROR_COUNT).map(describeValidationError);
    throw new ApiError('invalidRequest', messages.join('; '));
  }
}

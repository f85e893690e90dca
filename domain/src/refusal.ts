export type FieldErrors = Record<string, string>;

/** Why something can't be done, in words for the user. It is also the body of every API error. */
export interface Refusal {
  code: string;
  message: string;
  fields?: FieldErrors;
}

export function refuse(code: string, message: string): Refusal {
  return { code, message };
}

export function refuseField(field: string, message: string): Refusal {
  return { code: 'invalid', message, fields: { [field]: message } };
}

import { z } from 'zod';
import { emailField, phoneField, requiredText } from './fields';
import { MAX_LENGTH } from './limits';

export type Role = 'client' | 'provider';

export const otherSide = (role: Role): Role => (role === 'client' ? 'provider' : 'client');

export interface User {
  id: string;
  role: Role;
  /** Empty until a new user gives a name. */
  displayName: string;
  email: string;
  phone: string | null;
  notificationsEnabled: boolean;
  /** The one registered by this sign-in. */
  pushToken: string | null;
  createdAt: string;
}

export interface TokenClaims {
  sub: string;
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}

export interface SignInReply {
  token: string;
  user: User;
}

export const SIGN_IN_FAILED = 'Sign-in failed, try again';
export const CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailField });

export const signInSchema = z.object({
  email: emailField,
  code: z
    .string('Enter the six-digit code')
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
});

export const profileSchema = z.object({
  displayName: requiredText('Name', MAX_LENGTH.name),
  phone: phoneField.nullable().transform((phone) => phone || null),
});

export const profileEditSchema = profileSchema
  .extend({ notificationsEnabled: z.boolean(), pushToken: requiredText('Push token', MAX_LENGTH.name).nullable() })
  .partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

import { z } from 'zod';
import { countSchema, dateSchema, idSchema, instantSchema } from './basics';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: instantSchema,
  isPremium: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  isCurator: z.boolean(),
  streakCurrent: countSchema,
  streakBest: countSchema,
  lastDailyDate: dateSchema.nullable(),
  timezone: z.string(),
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@example.com'));

const MAX_PASSWORD_LENGTH = 200;
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use up to ${MAX_PASSWORD_LENGTH} characters`);
export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters');

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetSchema = z.object({
  email: emailSchema,
  // Mail programs and people put spaces in codes.
  code: z
    .string()
    .max(40)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail'),
  password: newPasswordSchema,
});
export const accountDeletionSchema = signInSchema.pick({ password: true });
export const sessionSchema = z.object({ token: z.string(), user: userSchema });

/** The body of every 4xx and 5xx reply. `message` is fit to show to the user. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });

export type User = z.infer<typeof userSchema>;
export type Credentials = z.infer<typeof signInSchema>;
export type PasswordReset = z.infer<typeof resetSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Problem = z.infer<typeof problemSchema>;

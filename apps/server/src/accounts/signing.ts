import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { z } from 'zod';

import type { Context } from '../context.ts';

/** Each is signed with its purpose in its header, so that none can stand in for another. */
export type Purpose = 'at+jwt' | 'refresh' | 'console' | 'receipt';

/** Signs claims as a JWT. With no lifetime it never expires. */
export function sign(
  context: Context,
  purpose: Purpose,
  claims: JWTPayload,
  lifetimeMs?: number,
): Promise<string> {
  const token = new SignJWT(claims).setProtectedHeader({ alg: 'HS256', typ: purpose });
  if (lifetimeMs !== undefined) token.setExpirationTime(new Date(context.nowMs() + lifetimeMs));
  return token.sign(context.key);
}

/** The claims of a token that this database signed for that purpose. Null for any other text. */
export async function verify<Claims>(
  context: Context,
  purpose: Purpose,
  token: string,
  schema: z.ZodType<Claims>,
): Promise<Claims | null> {
  const rules = { algorithms: ['HS256'], typ: purpose, currentDate: new Date(context.nowMs()) };
  try {
    return schema.parse((await jwtVerify(token, context.key, rules)).payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** An expected refusal. The code is stable, and each app has its own words for it. */
export interface Refusal<Code extends string> {
  ok: false;
  code: Code;
}

export type Result<Value, Code extends string> = { ok: true; value: Value } | Refusal<Code>;

/** The result of something that worked. */
export function accept<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

/** The result of something that was refused for an expected reason. */
export function refuse<Code extends string>(code: Code): Refusal<Code> {
  return { ok: false, code };
}

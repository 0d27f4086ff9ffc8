import canonicalize from 'canonicalize';

export function sameValue(left: unknown, right: unknown): boolean {
  if ((left ?? null) === (right ?? null)) return true;
  if (!left || !right || typeof left !== 'object' || typeof right !== 'object') return false;
  return canonicalize(left) === canonicalize(right);
}

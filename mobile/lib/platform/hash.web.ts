import type { Sha256 } from '@emw/core/report/hash';
import { sha256 as digest } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// Browsers offer their own digest only over HTTPS.
export const sha256: Sha256 = async (bytes) => bytesToHex(digest(bytes));

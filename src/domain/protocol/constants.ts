export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 28620;

export const CONNECT_TIMEOUT_MS = 5000;
/** Applies to each reply that needs no user: a handshake message, the answer to `hello`, a reveal. */
export const HANDSHAKE_TIMEOUT_MS = 5000;
export const APPROVAL_TIMEOUT_MS = 60_000;
export const PING_INTERVAL_MS = 500;
export const STALL_TIMEOUT_MS = 2000;
export const SILENCE_TIMEOUT_MS = 15_000;

/** X25519 keys, AES-256 keys, SHA-256 digests and pairing nonces all have this size. */
export const KEY_BYTE_COUNT = 32;
export const TAG_BYTE_COUNT = 16;

const MAX_RECORD_BYTE_COUNT = 65_535;
/** The largest plaintext of a record: the type byte and the body. */
export const MAX_MESSAGE_BYTE_COUNT = MAX_RECORD_BYTE_COUNT - TAG_BYTE_COUNT;
export const MAX_JSON_BYTE_COUNT = 16 * 1024;
export const MAX_FRAME_BYTE_COUNT = 16 * 1024 * 1024;
export const MAX_SIDE_PX = 8192;
export const MAX_FPS = 240;

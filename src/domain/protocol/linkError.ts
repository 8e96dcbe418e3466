import type { LinkErrorCode, LinkFailure } from './types';

/** Thrown while a record is processed. `RecordStream` closes the connection and reports it. */
export class LinkError extends Error {
  readonly failure: LinkFailure;

  constructor(code: LinkErrorCode, detail: string) {
    super(detail);
    this.name = 'LinkError';
    this.failure = { code, detail };
  }
}

export function createViolation(detail: string): LinkError {
  return new LinkError('protocolViolation', detail);
}

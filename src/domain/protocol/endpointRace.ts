import type { Endpoint } from './byteStream';
import { type AttemptOptions, EndpointAttempt } from './endpointAttempt';
import type { LinkErrorCode, LinkFailure } from './types';

/** From least to most informative. */
const FAILURE_ORDER: readonly LinkErrorCode[] = [
  'unreachable',
  'protocolViolation',
  'versionMismatch',
  'identityChanged',
];

/**
 * Attempts all `endpoints` at once. Reports the first verified connection and closes the others,
 * or reports the most informative failure once all have failed. Returns a function that aborts.
 */
export function raceEndpoints(endpoints: readonly Endpoint[], options: AttemptOptions): () => void {
  const failures: LinkFailure[] = [];
  const attempts = endpoints.map(
    (endpoint) =>
      new EndpointAttempt(endpoint, {
        ...options,
        onVerified(connection) {
          abortAttempts();
          options.onVerified(connection);
        },
        onFailure(failure) {
          failures.push(failure);
          if (failures.length < endpoints.length) return;
          options.onFailure(failures.reduce(selectMoreInformative));
        },
      }),
  );

  function abortAttempts(): void {
    for (const attempt of attempts) attempt.abort();
  }

  if (endpoints.length === 0) {
    options.onFailure({ code: 'unreachable', detail: 'endpoints is empty' });
  }
  return abortAttempts;
}

function selectMoreInformative(left: LinkFailure, right: LinkFailure): LinkFailure {
  return FAILURE_ORDER.indexOf(right.code) > FAILURE_ORDER.indexOf(left.code) ? right : left;
}

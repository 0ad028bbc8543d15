import type { Route } from '@playwright/test';
import {
  createErrorBody,
  DomainError,
  type ErrorCode,
} from '@standbook/domain';

/** Answers an intercepted API request as the server does when it fails with `code`. */
export function fulfillError(
  route: Route,
  status: number,
  code: ErrorCode,
): Promise<void> {
  return route.fulfill({
    status,
    json: createErrorBody(new DomainError(code)),
  });
}

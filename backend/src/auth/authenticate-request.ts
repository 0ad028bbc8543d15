import { DomainError } from '@standbook/domain';
import type { Request, RequestHandler, Response } from 'express';
import { createSecretKey } from 'node:crypto';
import passport from 'passport';
import { ExtractJwt, Strategy, type VerifiedCallback } from 'passport-jwt';
import type { AppContext } from '../context';
import { resumeSession, type Session } from './session.service';

/** Returns the session id from a correctly signed bearer token, or false. */
function readSessionId(
  jwtSecret: string,
  request: Request,
  response: Response,
): Promise<string | false> {
  const strategy = new Strategy(
    {
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // jsonwebtoken takes a key object, which passport-jwt's types omit. It would
      // first try to parse a string as a public key, at 0.7 ms a request.
      secretOrKey: createSecretKey(jwtSecret, 'utf8') as unknown as Buffer,
      algorithms: ['HS256'],
    },
    (payload: { jti: string }, done: VerifiedCallback) =>
      done(null, payload.jti),
  );
  return new Promise((resolve, reject) => {
    const authenticate = passport.authenticate(
      strategy,
      { session: false },
      (error: Error | null, sessionId: string | false) =>
        error ? reject(error) : resolve(sessionId),
    ) as RequestHandler;
    void authenticate(request, response, reject);
  });
}

export async function authenticateRequest(
  context: AppContext,
  request: Request,
  response: Response,
): Promise<Session> {
  const sessionId = await readSessionId(
    context.config.jwtSecret,
    request,
    response,
  );
  const session = sessionId && (await resumeSession(context, sessionId));
  if (!session) {
    throw new DomainError('UNAUTHENTICATED');
  }
  return session;
}
